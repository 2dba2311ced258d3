import { createContext, useContext } from 'react';
import type { Engine } from './engine/createEngine';

export const EngineContext = createContext<Engine | null>(null);

export function useEngine(): Engine {
  const engine = useContext(EngineContext);
  if (!engine) throw new Error('This screen must be inside DataProvider.');
  return engine;
}
