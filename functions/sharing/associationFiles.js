import { COURSE_PAGE_PATH } from '../../src/domain/courseLinks.js';

function createAppleAssociation({ appIdentifier, appleTeamId }) {
  const details = {
    appIDs: [`${appleTeamId}.${appIdentifier}`],
    components: [{ '/': `${COURSE_PAGE_PATH}*` }],
  };
  return { applinks: { details: [details] } };
}

function createAssetLinks({ appIdentifier, androidFingerprints }) {
  const target = {
    namespace: 'android_app',
    package_name: appIdentifier,
    sha256_cert_fingerprints: androidFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

/**
 * Returns the JSON with which iOS or Android verifies that the app may open this domain's links, or
 * null if `path` is not such a file or its platform is not configured.
 */
export function findAssociationFile(config, path) {
  if (path === '/.well-known/apple-app-site-association' && config.appleTeamId) {
    return createAppleAssociation(config);
  }
  if (path === '/.well-known/assetlinks.json' && config.androidFingerprints) {
    return createAssetLinks(config);
  }
  return null;
}
