import { COUNTRY_CODES } from '../../../src/domain/profile/countries';
import type { DeviceCalls } from '../../server/devicePlugin';
import { DEVICE_ROUTE, SAMPLE_IN_USE } from '../../server/protocol';
import { query } from '../phoneState';

const UNLOAD_GRACE_MS = 1000;

type Call = keyof DeviceCalls;

/** A reload cuts requests off. The app must meet that as a kill, and not as a failed write. */
async function failUnlessUnloading(): Promise<never> {
  await new Promise(resolve => setTimeout(resolve, UNLOAD_GRACE_MS));
  throw new Error('The dev server is not answering.');
}

function connect(name: string) {
  const urlOf = (target: string) =>
    `${DEVICE_ROUTE}/${encodeURIComponent(name)}/${encodeURI(target)}`;

  async function post<Name extends Call>(call: Name, ...args: Parameters<DeviceCalls[Name]>) {
    const request = { method: 'POST', body: JSON.stringify(args) };
    const response = await fetch(urlOf(call), request).catch(failUnlessUnloading);
    if (!response.ok) {
      throw new Error(await response.text());
    }
    return response;
  }

  /** One of the server's calls, as a function. */
  const remote =
    <Name extends Call>(call: Name) =>
    async (
      ...args: Parameters<DeviceCalls[Name]>
    ): Promise<Awaited<ReturnType<DeviceCalls[Name]>>> =>
      await (await post(call, ...args)).json().catch(failUnlessUnloading);

  return { name, urlOf, post, remote };
}

/** One phone's database and files: a folder that the dev server holds. */
export type Store = ReturnType<typeof connect>;

export const sampleCountry =
  query.has('sample') &&
  (COUNTRY_CODES.find(code => code === query.get('sample')?.toUpperCase()) ?? 'US');

export async function openStore(): Promise<Store> {
  const named = connect(query.get('store') || 'main');
  if (!sampleCountry) {
    return named;
  }
  const sample = await named.remote('createSample')({ nowMs: Date.now(), country: sampleCountry });
  import.meta.hot?.send(SAMPLE_IN_USE, sample);
  return connect(sample);
}
