import { readdirSync } from 'node:fs';

const SCENARIO_DIRECTORY = new URL('./scenarios/', import.meta.url);
// These show Discover, which would also list the courses that other scenarios arrange.
const FIRST_FEATURES = ['discover', 'navigation'];

function isSelected(id, filters) {
  return filters.length === 0 || filters.some((filter) => `${id}/`.startsWith(filter));
}

/** A filter is a feature ("tickets") or a feature and a name prefix ("tickets/past"). */
export async function loadScenarios(filters) {
  const prefixes = filters.map((filter) => (filter.includes('/') ? filter : `${filter}/`));
  const featurePrefixes = prefixes.map((prefix) => `${prefix.split('/')[0]}/`);
  const features = readdirSync(SCENARIO_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => fileName.replace(/\.js$/, ''))
    .filter((feature) => isSelected(feature, featurePrefixes))
    .sort((a, b) => Number(FIRST_FEATURES.includes(b)) - Number(FIRST_FEATURES.includes(a)));

  const scenarios = [];
  for (const feature of features) {
    const { default: definitions } = await import(new URL(`${feature}.js`, SCENARIO_DIRECTORY));
    scenarios.push(
      ...definitions.map((item) => ({ ...item, feature, id: `${feature}/${item.name}` })),
    );
  }
  return scenarios.filter(({ id }) => isSelected(id, prefixes));
}
