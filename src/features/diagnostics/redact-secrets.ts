const URL_USER_INFO = /:\/\/[^\s/]*@/g;
const BASIC_CREDENTIALS = /\bBasic [A-Za-z0-9+/=]+/g;
const SECRET_PARAMETER = /\b(sessionid|password)=[^\s&]+/gi;

/** Removes the forms in which a request carries a login. */
export function redactSecrets(text: string): string {
  return text
    .replace(URL_USER_INFO, '://***@')
    .replace(BASIC_CREDENTIALS, 'Basic ***')
    .replace(SECRET_PARAMETER, '$1=***');
}
