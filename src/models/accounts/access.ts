import type { User } from './user';

/** Who may make a call or open a screen. `member` is anyone signed in. */
export type Access = 'public' | 'member' | 'provider' | 'staff' | 'admin';

export function hasAccess(user: Pick<User, 'role' | 'is_admin'>, access: Access): boolean {
  if (access === 'admin') return user.is_admin;
  return access === 'public' || access === 'member' || access === user.role;
}
