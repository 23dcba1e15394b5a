import type { FamilyProfile, FamilyTemplate, FaultMode } from '../../dev/agency/family';

export interface FamilyOptions {
  payments?: unknown[];
  profile?: Partial<FamilyProfile>;
  records?: Record<string, unknown>;
}

export interface FamilyLogin {
  crn: string;
  password: string;
  email: string;
}

export type JsonClient = ReturnType<typeof createJsonClient>;
export type BackendClient = ReturnType<typeof createBackendClient>;
export type TestCustomer = Awaited<ReturnType<BackendClient['registerFamily']>>;

type Headers = Record<string, string>;

/** An HTTP client that resolves with the status, headers and parsed body of any response. */
export function createJsonClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown, headers?: Headers) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }
  return {
    sendRequest,
    get: (path: string, headers?: Headers) => sendRequest('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: Headers) =>
      sendRequest('POST', path, body, headers),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export function createBackendClient(serverUrl: string, agencyUrl: string) {
  const agencyApi = createJsonClient(agencyUrl);
  const publicApi = createJsonClient(serverUrl);

  async function createFamily(
    template: FamilyTemplate = 'typical',
    options?: FamilyOptions,
  ): Promise<FamilyLogin> {
    return (await agencyApi.post('/control/families', { template, ...options })).body;
  }

  async function registerDevice(login: FamilyLogin, deviceName?: string) {
    const { crn, password } = login;
    const { status, body } = await publicApi.post('/auth/register', { crn, password, deviceName });
    if (status !== 200) {
      throw new Error(`POST /auth/register returned ${status}: ${body.reason}`);
    }
    return {
      ...login,
      customerId: body.customer.id as string,
      token: body.token as string,
      refreshToken: body.refreshToken as string,
      api: createJsonClient(serverUrl, body.token),
    };
  }

  return {
    serverUrl,
    agencyApi,
    publicApi,
    createFamily,
    registerDevice,
    /** Creates a family at the agency and registers one device for it. */
    registerFamily: async (template?: FamilyTemplate, options?: FamilyOptions) =>
      registerDevice(await createFamily(template, options)),
    setFault: (crn: string, mode: FaultMode) =>
      agencyApi.put(`/control/families/${crn}/fault`, { mode }),
    /** Makes the agency finish its pending back-office work for the family now. */
    runAgencyJobs: (crn: string) => agencyApi.post(`/control/families/${crn}/run-jobs`),
  };
}

/** The client of the backend that Jest's or Playwright's global setup started. */
export function connectToSharedBackend() {
  return createBackendClient(
    process.env.TEST_SERVER_URL as string,
    process.env.TEST_AGENCY_URL as string,
  );
}
