import type { RequestName } from './fakeDatabase';
import type { CrmApi } from '../../../mobile/src/services/api/CrmApi';
import { CrmError, type CrmErrorCode } from '../../../mobile/src/services/api/CrmError';
import type { NetworkMonitor } from '../../../mobile/src/services/device/networkMonitor';

/** Replaces a request. Calling `handleRequest` lets the server process it. */
type Interceptor = (handleRequest: () => unknown) => unknown;

/** The link between one phone and the fake server, with the faults that a test can inject. */
export class FakeNetwork implements NetworkMonitor {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private readonly interceptors = new Map<RequestName, Interceptor>();
  private readonly requests: { name: RequestName; parameters: unknown[] }[] = [];

  addListener(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  checkReachability(): void {
    for (const listener of this.listeners) listener(this.isOnline);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.checkReachability();
  }

  requireOnline(): void {
    if (!this.isOnline) throw new CrmError('network', 'the fake network is offline');
  }

  /** Returns the arguments of each `name` request that the app has sent. */
  listRequests<Name extends RequestName>(name: Name): Parameters<CrmApi[Name]>[] {
    return this.requests
      .filter((request) => request.name === name)
      .map((request) => request.parameters as Parameters<CrmApi[Name]>);
  }

  /** Fails `name` requests before they reach the server, until the returned function is called. */
  failRequests(name: RequestName, code: CrmErrorCode): () => void {
    return this.interceptRequests(name, () => {
      throw new CrmError(code, `injected failure of ${name}`);
    });
  }

  /** Lets the server commit `name` requests and then times them out. */
  dropResponses(name: RequestName): () => void {
    return this.interceptRequests(name, (handleRequest) => {
      handleRequest();
      throw new CrmError('timeout', `injected loss of the response to ${name}`);
    });
  }

  /** Delays `name` requests until the returned function is called. */
  pauseRequests(name: RequestName): () => void {
    const resumeCallbacks: (() => void)[] = [];
    const removeInterceptor = this.interceptRequests(name, async (handleRequest) => {
      await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
      return handleRequest();
    });
    return () => {
      removeInterceptor();
      for (const resumeRequest of resumeCallbacks) resumeRequest();
    };
  }

  interceptRequests(name: RequestName, interceptor: Interceptor): () => void {
    this.interceptors.set(name, interceptor);
    return () => void this.interceptors.delete(name);
  }

  sendRequest(name: RequestName, parameters: unknown[], handleRequest: () => unknown): unknown {
    this.requests.push({ name, parameters });
    this.requireOnline();
    const interceptor = this.interceptors.get(name);
    return interceptor ? interceptor(handleRequest) : handleRequest();
  }
}
