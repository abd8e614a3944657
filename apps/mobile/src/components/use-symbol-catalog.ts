import { loadSymbolCatalog } from '@social-story/core/symbols/load-symbol-catalog.ts';
import type { SymbolCatalog } from '@social-story/core/symbols/symbol-catalog.ts';
import { useQuery } from '@tanstack/react-query';

/** Loads the bundled symbols on first use. Undefined until then. */
export function useSymbolCatalog(): SymbolCatalog | undefined {
  return useQuery({
    queryKey: ['symbol-catalog'],
    queryFn: loadSymbolCatalog,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
  }).data;
}
