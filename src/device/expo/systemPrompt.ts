let promptsShowing = 0;

/**
 * A permission or passcode prompt pauses the app, on Android even if it is answered without being
 * drawn. Such calls go through here, so that `signals` can tell them from the user leaving.
 */
export async function withSystemPrompt<T>(prompt: () => Promise<T>): Promise<T> {
  promptsShowing += 1;
  try {
    return await prompt();
  } finally {
    promptsShowing -= 1;
  }
}

export function isSystemPromptShowing(): boolean {
  return promptsShowing > 0;
}
