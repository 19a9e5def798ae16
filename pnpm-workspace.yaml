packages:
  - apps/*
  - packages/*

nodeLinker: hoisted

overrides:
  '@react-native/metro-config': 0.86.3
  react-native-reanimated: 4.5.1
  react-native-worklets: 0.10.1

# Each ships its binary in a registry package, so no install script needs to run.
ignoredBuiltDependencies:
  - '@nestjs/core'
  - '@swc/core'
  - esbuild
  - sharp
  - unrs-resolver
