#!/bin/sh
# The batch driver for an executable, $1, that runs the program named by its argument.

# Ends a program after 10 s of CPU time.
ulimit -t 10

while read -r program_name input_values; do
  # Word splitting puts each input value on a line of its own.
  printf '%s\n' $input_values | "$1" "$program_name" 2>&1
  echo "<exit $?>"
done
