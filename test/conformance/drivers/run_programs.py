"""The batch driver for Python: runs <program_name>.py for each line of standard input."""

import io
import signal
import sys
from pathlib import Path

CPU_TIMEOUT_SECONDS = 10


def raise_timeout(_signal_number, _frame):
    raise TimeoutError(f"the program exceeded {CPU_TIMEOUT_SECONDS} s of CPU time")


def run_program(program_name, input_values):
    """Returns the exit code."""
    sys.stdin = io.StringIO("\n".join(input_values))
    signal.setitimer(signal.ITIMER_PROF, CPU_TIMEOUT_SECONDS)
    try:
        exec(Path(f"{program_name}.py").read_text(), {})
    except Exception as error:
        print(repr(error))
        return 1
    return 0


signal.signal(signal.SIGPROF, raise_timeout)
for line in sys.stdin.readlines():
    name, *values = line.split()
    print(f"<exit {run_program(name, values)}>")
