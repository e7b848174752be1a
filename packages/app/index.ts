import "./src/shell/loading/startup";
import "./src/platform/configure-runtime";
import "./src/platform/polyfills";
import "./src/ui/theme/configure";
import "expo-router/entry";
