import {
  AGENCY_AREAS,
  type Endpoint,
  endpoints,
  FILE_TYPES,
  refusalSchema,
  ROLE_PERMISSIONS,
  STAFF_ROLES,
  staffEndpoints,
} from '@callmark/contract';
import manifest from '../../../package.json' with { type: 'json' };
import {
  capitalised,
  type Components,
  createComponents,
  parametersOf,
} from './components';
import { describeField } from './fields';
import { INTRODUCTION, TAGS } from './guide';
import { refusalResponses } from './refusals';

type Operation = Endpoint & { id: string; tag: string };

const SECURITY_SCHEMES = {
  agency: {
    type: 'http',
    scheme: 'bearer',
    description: 'The API key from `agency create` or `agency rotate-key`.',
  },
  staff: {
    type: 'apiKey',
    in: 'cookie',
    name: '__Host-callmark_staff',
    description:
      "The cookie that `/staff/login` sets. A write with it must carry this server's `Origin`.",
  },
  talent: {
    type: 'http',
    scheme: 'bearer',
    description: "A session's `accessToken`, which lasts 15 minutes.",
  },
};

const SECURITY = {
  public: [],
  talent: [{ talent: [] }],
  staff: [{ staff: [] }],
  agency: [{ agency: [] }, { staff: [] }],
};

function withRoles({ description = '', permission }: Endpoint): string {
  const roles = STAFF_ROLES.filter(role =>
    ROLE_PERMISSIONS[role].some(each => each === permission),
  );
  return `${description}\n\nRoles: ${roles.join(', ')}.`.trim();
}

const BINARY = { type: 'string', format: 'binary' };

const UPLOAD = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      properties: { file: BINARY },
      required: ['file'],
    },
    encoding: { file: { contentType: FILE_TYPES.join(', ') } },
  },
};

const OPERATIONS: Operation[] = [
  ...Object.entries(AGENCY_AREAS).flatMap(([tag, area]) =>
    Object.entries<Endpoint>(area).map(([id, endpoint]) => ({
      ...endpoint,
      id,
      tag,
      description: withRoles(endpoint),
    })),
  ),
  ...Object.entries<Endpoint>(staffEndpoints).map(([name, endpoint]) => ({
    ...endpoint,
    tag: 'Staff',
    id: `staff${capitalised(name)}`,
  })),
  ...Object.entries<Endpoint>(endpoints).map(([name, endpoint]) =>
    endpoint.access === 'public'
      ? { ...endpoint, tag: 'Public', id: name }
      : { ...endpoint, tag: 'App', id: `app${capitalised(name)}` },
  ),
];

function json(schema: object): object {
  return { 'application/json': { schema } };
}

function requestBodyOf(
  { id, body, upload, options }: Operation,
  inputs: Components,
): object | undefined {
  if (options) {
    const properties = {
      file: BINARY,
      options: inputs.refer(options, `${id}Options`),
    };
    const schema = { type: 'object', properties, required: ['file'] };
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  const content = body
    ? json(inputs.refer(body, `${id}Body`))
    : upload && UPLOAD;
  return content && { required: true, content };
}

function successOf(
  { id, response, produces }: Operation,
  outputs: Components,
): object {
  if (response) {
    const content = json(outputs.refer(response, `${id}Result`));
    return { 200: { description: 'Done.', content } };
  }
  if (produces === 'redirect') {
    const headers = { Location: { schema: { type: 'string' } } };
    return { 302: { description: 'On to the next step.', headers } };
  }
  if (produces) {
    const content = Object.fromEntries(
      produces.startsWith('text/')
        ? [[produces, { schema: { type: 'string' } }]]
        : FILE_TYPES.map(type => [type, { schema: BINARY }]),
    );
    return { 200: { description: 'The file.', content } };
  }
  return { 204: { description: 'Done.' } };
}

function describe(
  operation: Operation,
  inputs: Components,
  outputs: Components,
): object {
  const { id, access, params, query } = operation;
  return {
    operationId: id,
    tags: [operation.tag],
    summary: operation.summary,
    description: operation.description,
    security: SECURITY[access],
    parameters: [
      ...parametersOf('path', params),
      ...parametersOf('query', query),
    ].map(parameter => ({
      ...parameter,
      description: describeField(id, parameter.name).description,
    })),
    requestBody: requestBodyOf(operation, inputs),
    responses: {
      ...successOf(operation, outputs),
      ...refusalResponses(operation, outputs.refer(refusalSchema, 'refusal')),
    },
  };
}

export function openApiDocument(basePath: string): object {
  const inputs = createComponents('input');
  const outputs = createComponents('output');
  const paths: Record<string, object> = {};
  for (const operation of OPERATIONS) {
    const path = operation.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [operation.method.toLowerCase()]: describe(operation, inputs, outputs),
    };
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Callmark API',
      version: manifest.version,
      description: INTRODUCTION,
    },
    servers: [{ url: basePath, description: 'This server' }],
    tags: Object.entries(TAGS).map(([name, description]) => ({
      name,
      description,
    })),
    paths,
    components: {
      securitySchemes: SECURITY_SCHEMES,
      schemas: { ...outputs.all(), ...inputs.all() },
    },
  };
}
