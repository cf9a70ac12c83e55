/** Best-effort feedback: no method throws or has to be awaited. */
export interface Haptics {
  notifySuccess(): void;
  notifyError(): void;
  notifySelection(): void;
}
