// The state of this browser tab: its options, its fakes, and what survives a reload.
import { z } from 'zod';
import { create } from 'zustand';

import { configureFakes, createDevServices } from './createDevServices';
import type { FakeServices } from './fakes';
import { devOptionsSchema, formatQuery, hasSameInitialData, type DevOptions } from './options';
import { connectSimulator } from './simulator-bridge/connectSimulator';

const SESSION_KEY = 'holdpace-dev';

declare global {
  /** For the browser's console and the browser tests. */
  var fakes: FakeServices;
}

interface Session {
  options: DevOptions;
  createdAtMs: number;
  storedEntries?: Record<string, string>;
}

function parseOptions(parameters: object): DevOptions {
  const result = devOptionsSchema.safeParse(parameters);
  if (result.success) return result.data;
  const message = `Invalid URL parameter\n${z.prettifyError(result.error)}`;
  document.body.innerText = message;
  throw new Error(message);
}

function loadSession(): Session {
  const saved: Session | null = JSON.parse(sessionStorage.getItem(SESSION_KEY) ?? 'null');
  const parameters = Object.fromEntries(new URLSearchParams(location.search));
  const options = parseOptions({ ...saved?.options, ...parameters });
  if (saved && hasSameInitialData(saved.options, options)) return { ...saved, options };
  return { options, createdAtMs: Date.now() };
}

const { options: initialOptions, createdAtMs, storedEntries } = loadSession();

export const useDevOptions = create(() => initialOptions);
export const services = createDevServices(initialOptions, new Date(createdAtMs), storedEntries);
export const simulator =
  initialOptions.watchApp === 'simulator'
    ? connectSimulator(initialOptions.simulatorPort, services)
    : null;

function saveSession(): void {
  const session: Session = {
    options: useDevOptions.getState(),
    createdAtMs,
    storedEntries: Object.fromEntries(services.storage.entries),
  };
  sessionStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function setOption(name: keyof DevOptions, value: string): void {
  const options = parseOptions({ ...useDevOptions.getState(), [name]: value });
  if (name === 'watchApp' || !hasSameInitialData(options, initialOptions)) {
    location.assign(`/?${formatQuery(options)}`);
  } else {
    useDevOptions.setState(options);
    configureFakes(services, options);
  }
}

export function resetSession(): void {
  removeEventListener('pagehide', saveSession);
  sessionStorage.removeItem(SESSION_KEY);
  location.assign('/');
}

addEventListener('pagehide', saveSession);
globalThis.fakes = services;
