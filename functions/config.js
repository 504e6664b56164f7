import { DEFAULT_APP_IDENTIFIER, isHostName } from '../src/domain/deployment.js';

function readRequiredVariable(environment, name) {
  const value = environment[name]?.trim();
  if (!value) throw new Error(`environment variable ${name} is not set`);
  return value;
}

function isPercent(text) {
  return /^\d{1,2}(\.\d+)?$/.test(text);
}

function isTimeZone(timeZone) {
  return Intl.supportedValuesOf('timeZone').includes(timeZone);
}

function isAppleTeamId(text) {
  return /^[A-Z\d]{10}$/.test(text);
}

function splitList(text) {
  return text.split(/\s*,\s*/);
}

function isFingerprintList(text) {
  return splitList(text).every((item) => /^[A-F\d]{2}(:[A-F\d]{2}){31}$/.test(item));
}

export function readQrSigningKey(environment) {
  return readRequiredVariable(environment, 'QR_SIGNING_KEY');
}

export function readConfig(environment) {
  function readVariable(name, isValid = () => true) {
    const value = readRequiredVariable(environment, name);
    if (!isValid(value)) throw new Error(`environment variable ${name} has invalid value ${value}`);
    return value;
  }
  function readOptionalVariable(name, isValid) {
    return environment[name]?.trim() ? readVariable(name, isValid) : null;
  }
  const fingerprints = readOptionalVariable('ANDROID_CERTIFICATE_FINGERPRINTS', isFingerprintList);
  return {
    functionsUrl: readVariable('FUNCTIONS_URL', URL.canParse).replace(/\/$/, ''),
    linkDomain: readOptionalVariable('LINK_DOMAIN', isHostName),
    appIdentifier: readOptionalVariable('APP_IDENTIFIER') ?? DEFAULT_APP_IDENTIFIER,
    appleTeamId: readOptionalVariable('APPLE_TEAM_ID', isAppleTeamId),
    androidFingerprints: fingerprints && splitList(fingerprints),
    operator: {
      legalName: readVariable('OPERATOR_LEGAL_NAME'),
      address: {
        street: readVariable('OPERATOR_STREET'),
        postcode: readVariable('OPERATOR_POSTCODE'),
        city: readVariable('OPERATOR_CITY'),
      },
      taxNumber: readVariable('OPERATOR_TAX_NUMBER'),
      vatMode: 'rate',
      vatPercent: Number(readVariable('OPERATOR_VAT_PERCENT', isPercent)),
      timeZone: readVariable('OPERATOR_TIME_ZONE', isTimeZone),
    },
  };
}
