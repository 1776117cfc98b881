import path from 'node:path'

/** npm runs a workspace script in that workspace, and records the caller's directory. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument)
}
