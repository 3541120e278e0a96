// Hermes has this, though React Native's types leave it out.
declare function atob(base64: string): string;
