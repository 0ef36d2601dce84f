/** The screens on which a rocket's masses are given. */
export interface MassRoutes {
  /** With no id, the whole rocket. */
  onWeigh: (componentId?: string) => void;
  onListParts: () => void;
}
