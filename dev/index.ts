import { Platform } from "react-native";

import { registerApp } from "@/src/registerApp";

import { createBrowserServices } from "./browserServices";
import { createExpoGoServices } from "./expoGoServices";

registerApp(
  Platform.OS === "web" ? createBrowserServices(new URL(location.href)) : createExpoGoServices(),
);
