import type { Call } from '../call';
import { badRequest, invalidParameter, OkapiError } from '../errors';
import { Params } from '../params';
import { geocaches } from './geocaches';
import { SEARCHES } from './search';

const RETRIEVALS = new Map([['services/caches/geocaches', geocaches]]);

function innerMethod<Method>(params: Params, parameter: string, methods: Map<string, Method>) {
  const name = params.required(parameter);
  const method = methods.get(name);
  if (!method) throw invalidParameter(parameter, `Method does not exist: '${name}'`);
  return method;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function innerValues(params: Params, parameter: string): URLSearchParams {
  const dictionary = parseJson(params.required(parameter));
  if (typeof dictionary !== 'object' || dictionary === null) {
    throw invalidParameter(parameter, 'Should be a JSON-encoded dictionary');
  }
  const values = new URLSearchParams();
  for (const [key, value] of Object.entries(dictionary)) {
    if (typeof value !== 'string' && typeof value !== 'number') {
      throw badRequest(`Invalid value format for key: ${key}`);
    }
    values.set(key, `${value}`);
  }
  return values;
}

function blaming<Result>(parameter: string, role: string, run: () => Result): Result {
  try {
    return run();
  } catch (error) {
    if (!(error instanceof OkapiError)) throw error;
    const problem = `${role} method responded with the following error message: ${error.message}`;
    throw invalidParameter(parameter, problem);
  }
}

export function searchAndRetrieve(call: Call) {
  const { params } = call;
  const search = innerMethod(params, 'search_method', SEARCHES);
  const searchValues = innerValues(params, 'search_params');
  const retrieve = innerMethod(params, 'retr_method', RETRIEVALS);
  const retrievalValues = innerValues(params, 'retr_params');
  params.required('wrap');
  const isWrapped = params.flag('wrap');

  const callWith = (values: URLSearchParams) => ({ ...call, params: new Params(values) });
  const found = blaming('search_params', 'Search', () => search(callWith(searchValues)));
  retrievalValues.set('cache_codes', found.results.join('|'));
  const results = blaming('retr_params', 'Retrieval', () => retrieve(callWith(retrievalValues)));
  return isWrapped ? { ...found, results } : results;
}
