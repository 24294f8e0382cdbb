import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen requires the `Native` file name prefix and the interface name `Spec`.
export interface Spec extends TurboModule {
  /** Stores a `WidgetSnapshot`, serialized as JSON, and redraws the home-screen widgets. */
  writeSnapshot(json: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidget');
