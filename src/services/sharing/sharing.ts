/**
 * The ways that a result leaves the app. `anchor` is the native tag of the view that was tapped,
 * which the share sheet points at on an iPad.
 */
export interface Sharing {
  copy(text: string): Promise<void>;
  shareText(text: string, anchor: number): Promise<void>;
  shareFile(name: string, bytes: Uint8Array<ArrayBuffer>, anchor: number): Promise<void>;
}
