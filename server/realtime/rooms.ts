export const practiceRoom = (id: string): string => `practice:${id}`;
export const threadRoom = (id: string): string => `thread:${id}`;
export const userRoom = (id: string): string => `user:${id}`;
export const sessionRoom = (id: string): string => `session:${id}`;
