export type { MaterialDesignIconsIconName as IconName } from '@react-native-vector-icons/material-design-icons/static';
