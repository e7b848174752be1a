import "./src/platform/configure-runtime";
import "./src/ui/theme/configure";
import "expo-router/entry";
