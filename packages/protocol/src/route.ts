import { ERROR_STATUS, type ErrorBody, type ErrorCode } from "./errors";
import { idSchema } from "./fields";
import * as z from "./zod";

/** One HTTP operation. The server implements it, the client calls it, and OpenAPI describes it. */
export interface Route<
  Params extends z.ZodType = z.ZodType,
  Query extends z.ZodType = z.ZodType,
  Body extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** An Express path pattern, such as `/projects/:id`. */
  path: string;
  summary: string;
  params: Params;
  query: Query;
  body: Body;
  response: Response;
  /** The success status. Defaults to 200, or 204 when the handler returns nothing. */
  status?: number;
  maxBodyBytes?: number;
  maxBodyValueCount?: number;
  /** A non-JSON request media type. The handler reads the request stream itself. */
  requestType?: string;
  /** The required text fields of a multipart request, beside its `file` part. */
  formFields?: z.ZodType;
  /** A non-JSON response media type. The handler writes the response itself. */
  responseType?: string;
}

const absentSchema = z
  .unknown()
  .transform((): void => undefined)
  .optional();

type Absent = typeof absentSchema;
type SchemaKey = "params" | "query" | "body" | "response";

export function isAbsentSchema(schema: z.ZodType): boolean {
  return schema === absentSchema;
}

export function defineRoute<
  Params extends z.ZodType = Absent,
  Query extends z.ZodType = Absent,
  Body extends z.ZodType = Absent,
  Response extends z.ZodType = Absent,
>(
  definition: Omit<Route, SchemaKey> &
    Partial<Pick<Route<Params, Query, Body, Response>, SchemaKey>>,
): Route<NoInfer<Params>, NoInfer<Query>, NoInfer<Body>, NoInfer<Response>>;
export function defineRoute(definition: Omit<Route, SchemaKey> & Partial<Route>): Route {
  return {
    params: absentSchema,
    query: absentSchema,
    body: absentSchema,
    response: absentSchema,
    ...definition,
  };
}

type InputPart<Key extends string, Schema extends z.ZodType> =
  undefined extends z.input<Schema>
    ? { [K in Key]?: z.input<Schema> }
    : { [K in Key]: z.input<Schema> };

export type RouteInput<R extends Route> = InputPart<"params", R["params"]> &
  InputPart<"body", R["body"]> & { query?: z.input<R["query"]> };

export type RouteResponse<R extends Route> = z.output<R["response"]>;

export const idParamsSchema = z.object({ id: idSchema });

export const cursorQuerySchema = z.object({ cursor: z.string().max(200).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUS, code);
}

export const errorBodySchema: z.ZodType<ErrorBody> = z.object({
  code: z.enum(Object.keys(ERROR_STATUS).filter(isErrorCode)),
  message: z.string(),
  detail: z.string().optional(),
  field: z.string().optional(),
  retryAfter: z.number().optional(),
});
