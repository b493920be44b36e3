import java.io.ByteArrayInputStream;
import java.net.URL;
import java.net.URLClassLoader;
import java.nio.file.Path;
import java.util.List;
import java.util.concurrent.ExecutionException;
import java.util.concurrent.FutureTask;
import java.util.concurrent.TimeUnit;
import java.util.concurrent.TimeoutException;

/** The batch driver for Java: runs the class Main of one package per line of standard input. */
public class ProgramRunner {
  private static final int TIMEOUT_SECONDS = 30;

  public static void main(String[] args) throws Exception {
    for (String line : new String(System.in.readAllBytes()).lines().toList()) {
      List<String> words = List.of(line.split(" "));
      String input = String.join("\n", words.subList(1, words.size()));
      System.setIn(new ByteArrayInputStream(input.getBytes()));
      int exitCode = runProgram(words.get(0));
      System.out.println("<exit " + exitCode + ">");
    }
  }

  private static int runProgram(String packageName) throws InterruptedException {
    FutureTask<Object> task = new FutureTask<>(() -> invokeMain(packageName));
    Thread thread = new Thread(task);
    thread.setDaemon(true);
    thread.start();
    try {
      task.get(TIMEOUT_SECONDS, TimeUnit.SECONDS);
      return 0;
    } catch (ExecutionException | TimeoutException error) {
      error.printStackTrace(System.out);
      return 1;
    }
  }

  /** A new class loader without a parent initialises the static fields again for each run. */
  private static Object invokeMain(String packageName) throws Exception {
    URL[] classPath = {Path.of("").toUri().toURL()};
    try (URLClassLoader loader = new URLClassLoader(classPath, null)) {
      return loader
          .loadClass(packageName + ".Main")
          .getMethod("main", String[].class)
          .invoke(null, (Object) new String[0]);
    }
  }
}
