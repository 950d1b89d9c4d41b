/** Opens the target of a link or a tapped push once `canNavigate` is true. */
export function useExternalNavigation(_navigationRef: unknown, _canNavigate: boolean): void {}
