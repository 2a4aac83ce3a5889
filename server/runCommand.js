/** Runs a command's work. A failure prints its message and ends the process with status 1. */
export async function runCommand(work) {
  try {
    await work();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
