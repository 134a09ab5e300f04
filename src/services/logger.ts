/** Records an error that the app caught. Nothing is sent anywhere. */
export interface Logger {
  /** `message` names the operation that failed, and never contains user input. */
  logError(message: string, cause: unknown): void;
}

/** Logs at warning level, because the app has handled the error. */
export const consoleLogger: Logger = {
  logError: (message, cause) => console.warn(message, cause),
};
