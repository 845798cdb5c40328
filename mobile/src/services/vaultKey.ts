export const VAULT_KEY = 'tracker.tokens';
