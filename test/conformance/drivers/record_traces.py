"""Reads one JSON run per line, {source, inputValues}, and prints its steps as one JSON line.

A step is recorded when a statement or a header completes, and when a function is entered.
"""

import ast
import contextlib
import io
import json
import sys

LISTING_FILE_NAME = "<listing>"


def get_line_range(statement):
    """Returns the lines of a simple statement, or of the header of a compound one."""
    has_body = hasattr(statement, "body")
    last = statement.body[0].lineno - 1 if has_body else statement.end_lineno
    return {"first": statement.lineno, "last": last}


def index_statements_by_line(source):
    statements = {}
    for node in ast.walk(ast.parse(source)):
        if isinstance(node, ast.stmt):
            lines = get_line_range(node)
            statements.update(dict.fromkeys(range(lines["first"], lines["last"] + 1), node))
    return statements


def has_completion_step(statement):
    """A definition has no step, and a procedure call has only the step that enters it."""
    if isinstance(statement, ast.Expr):
        return statement.value.func.id == "print"
    return not isinstance(statement, ast.FunctionDef)


def format_variables(namespace):
    return {
        name: repr(value)
        for name, value in namespace.items()
        if isinstance(value, (int, float, list))
    }


class ActiveFrame:
    def __init__(self, frame):
        self.frame = frame
        self.statement = None
        self.previous_locals = {}


class StepRecorder:
    def __init__(self, source):
        self.statements_by_line = index_statements_by_line(source)
        self.output = io.StringIO()
        self.stack = []
        self.steps = []

    def handle_event(self, frame, event, argument):
        code = frame.f_code
        if code.co_filename != LISTING_FILE_NAME or code.co_name == "<listcomp>":
            return None
        if event == "call":
            self.stack.append(ActiveFrame(frame))
            if len(self.stack) > 1:
                self.record_step(self.stack[-2].statement)
        elif event == "line":
            statement = self.statements_by_line[frame.f_lineno]
            # Consecutive events inside a statement of several lines are one execution.
            if statement is not self.stack[-1].statement:
                self.complete_statement()
                self.stack[-1].statement = statement
        elif event == "return":
            self.complete_statement(argument)
            self.stack.pop()
        return self.handle_event

    def complete_statement(self, return_value=None):
        statement = self.stack[-1].statement
        if statement is not None and has_completion_step(statement):
            self.record_step(statement, return_value)

    def record_step(self, statement, return_value=None):
        active = self.stack[-1]
        local_variables = format_variables(active.frame.f_locals)
        changed_items = local_variables.items() - active.previous_locals.items()
        active.previous_locals = local_variables
        self.steps.append(
            {
                "lines": get_line_range(statement),
                "variables": format_variables(active.frame.f_globals) | local_variables,
                "changedNames": sorted(name for name, _value in changed_items),
                "functionNames": [entry.frame.f_code.co_name for entry in self.stack[1:]],
                "returnValue": None if return_value is None else repr(return_value),
                "output": self.output.getvalue(),
            }
        )


def record_steps(source, input_values):
    recorder = StepRecorder(source)
    code = compile(source, LISTING_FILE_NAME, "exec")
    sys.stdin = io.StringIO("\n".join(input_values))
    with contextlib.redirect_stdout(recorder.output):
        sys.settrace(recorder.handle_event)
        exec(code, {})
        sys.settrace(None)
    return recorder.steps


for line in sys.stdin.readlines():
    run = json.loads(line)
    print(json.dumps(record_steps(run["source"], run["inputValues"])))
