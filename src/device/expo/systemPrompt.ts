let promptsShowing = 0;

/**
 * Android pauses the app under a permission or passcode prompt, even one that it answers without
 * drawing. Every such call goes through here, so that `signals` can tell it from the user leaving.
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
