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

export function readQrSigningKey(environment) {
  return readRequiredVariable(environment, 'QR_SIGNING_KEY');
}

export function readConfig(environment) {
  function readVariable(name, isValid = () => true) {
    const value = readRequiredVariable(environment, name);
    if (!isValid(value)) throw new Error(`environment variable ${name} has invalid value ${value}`);
    return value;
  }
  return {
    functionsUrl: readVariable('FUNCTIONS_URL', URL.canParse).replace(/\/$/, ''),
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
