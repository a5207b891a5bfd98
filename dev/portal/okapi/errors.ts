import { jsonReply, type Reply } from '../http';

export class OkapiError extends Error {
  constructor(
    readonly status: number,
    readonly reasons: string[],
    message: string,
    readonly details: object = {},
  ) {
    super(message);
  }
}

export const badRequest = (message: string) => new OkapiError(400, ['bad_request'], message);

export const missingParameter = (parameter: string, family = 'bad_request') =>
  new OkapiError(
    400,
    [family, 'missing_parameter'],
    `Required parameter '${parameter}' is missing.`,
    { parameter },
  );

export const invalidParameter = (parameter: string, problem: string) =>
  new OkapiError(
    400,
    ['bad_request', 'invalid_parameter'],
    `Parameter '${parameter}' has invalid value: ${problem}`,
    { parameter, whats_wrong_about_it: problem },
  );

export function errorReply({ message, reasons, status, details }: OkapiError): Reply {
  const error = {
    developer_message: message,
    reason_stack: reasons,
    status,
    ...details,
    more_info: 'https://opencaching.pl/okapi/introduction.html#errors',
  };
  return jsonReply({ error }, status);
}
