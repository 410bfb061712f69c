interface FileTransferRequest {
  /** Relative to the backend's address. */
  url: string;
  /** The absolute path of the file to send or to write. */
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** Moves a file's bytes between disk and the backend natively. Failures reject as axios does. */
export interface FileTransfer {
  /** Sends a PUT request and returns its response body. */
  uploadFile(request: FileTransferRequest): Promise<unknown>;
  /** Creates missing directories. A failure may leave a partial file at `path`. */
  downloadFile(request: FileTransferRequest): Promise<void>;
}
