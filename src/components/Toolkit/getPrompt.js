/** Returns what a blank result says: `prompt`, unless a field is invalid. */
export const getPrompt = (errors, prompt = 'Fill in the blank fields') =>
  Object.keys(errors).length > 0 ? 'Check the field marked in red' : prompt;
