import type { components, paths } from './generated';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type JsonContent<Value> = Value extends { content: { 'application/json': infer Body } }
  ? Body
  : never;

type BodyOption<Operation> = Operation extends { requestBody: infer RequestBody }
  ? RequestBody extends { content: { 'multipart/form-data': unknown } }
    ? { body: FormData }
    : { body: JsonContent<RequestBody> }
  : { body?: undefined };

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Pick<Parameters, Extract<keyof Parameters, 'path' | 'query'>>
  : never;

export interface TransferOptions {
  signal?: AbortSignal;
  /** How long the request may go without progress. */
  timeoutMs?: number;
  /** Receives the sent fraction of the body, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

export type RequestOptions<Method extends HttpMethod, Path extends keyof paths> = ParameterOptions<
  paths[Path][Method]
> &
  BodyOption<paths[Path][Method]> &
  TransferOptions;

export type ResponseBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { responses: infer Responses }
  ? 204 extends keyof Responses
    ? void
    : JsonContent<Responses[Extract<keyof Responses, 200 | 201 | 202>]>
  : never;

/** Calls one operation of server/openapi.json. It rejects with an `ApiError`. */
export type ApiRequest<ExtraOptions = unknown> = <
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
>(
  method: Method,
  path: Path,
  options: RequestOptions<Method, Path> & ExtraOptions,
) => Promise<ResponseBody<Method, Path>>;
