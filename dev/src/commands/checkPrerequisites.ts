import {
  checkChromium,
  checkGo,
  checkPostgres,
  checkRedis,
  requirePrerequisites,
} from '../stack/prerequisites'

await requirePrerequisites([checkGo, checkPostgres, checkRedis, checkChromium]).catch(
  (error: Error) => {
    console.error(error.message)
    process.exitCode = 1
  },
)
