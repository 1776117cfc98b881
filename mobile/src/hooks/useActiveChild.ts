import type { CatalogIndex, Progress } from '@fanous/domain'
import { createContext, useContext } from 'react'

import type { ChildData } from '@/stores/childDataStore'

import { useChildDataStore } from './useRuntime'

/** Provided to every route of the child's area, which opens only once the catalog is present. */
export const ChildScopeContext = createContext<{ childId: string; catalog: CatalogIndex } | null>(
  null,
)

function useChildScope(): { childId: string; catalog: CatalogIndex } {
  const scope = useContext(ChildScopeContext)
  if (!scope)
    throw new Error('ChildScopeContext is missing: the route is outside the (child) group')
  return scope
}

export function useCatalog(): CatalogIndex {
  return useChildScope().catalog
}

export function useActiveChild<Value>(selector: (child: ChildData) => Value): Value {
  const { childId } = useChildScope()
  // The child's area unmounts in the same render in which the child is erased.
  return useChildDataStore(
    ({ children }) => (children[childId] && selector(children[childId])) as Value,
  )
}

export function useChildProfile(): ChildData['profile'] {
  return useActiveChild(({ profile }) => profile)
}

export function useChildProgress(): Progress {
  return useActiveChild(({ progress }) => progress)
}
