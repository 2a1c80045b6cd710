const { withProjectBuildGradle } = require('expo/config-plugins');

// Resolved by Gradle, so that the generated project holds no path of the machine that generated it.
const REPOSITORY = `
allprojects {
  repositories {
    def notifeePackage = providers.exec {
      workingDir(rootDir)
      commandLine("node", "--print", "require.resolve('@notifee/react-native/package.json')")
    }.standardOutput.asText.get().trim()
    maven { url = new File(new File(notifeePackage).parentFile, "android/libs").toURI() }
  }
}
`;

/** notifee's Android core is a local Maven repository in its package, which Expo's builds don't find by themselves. */
module.exports = function withNotifeeRepository(config) {
  return withProjectBuildGradle(config, (project) => {
    if (!project.modResults.contents.includes(REPOSITORY)) project.modResults.contents += REPOSITORY;
    return project;
  });
};
