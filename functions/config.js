export function readRequiredVariable(environment, name) {
  if (!environment[name]) throw new Error(`environment variable ${name} is not set`);
  return environment[name];
}

export function readConfig(environment) {
  const readVariable = (name) => readRequiredVariable(environment, name);
  return {
    functionsUrl: readVariable('FUNCTIONS_URL'),
    operator: {
      legalName: readVariable('OPERATOR_LEGAL_NAME'),
      address: {
        street: readVariable('OPERATOR_STREET'),
        postcode: readVariable('OPERATOR_POSTCODE'),
        city: readVariable('OPERATOR_CITY'),
      },
      taxNumber: readVariable('OPERATOR_TAX_NUMBER'),
      vatMode: 'rate',
      vatPercent: Number(readVariable('OPERATOR_VAT_PERCENT')),
      timeZone: readVariable('OPERATOR_TIME_ZONE'),
    },
  };
}
