// Jest cannot read CSS. The native-style test compiles it as the bundler does.
export {};
