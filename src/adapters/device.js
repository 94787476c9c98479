import { modelName, osName } from 'expo-device';

// The model, because the user-assigned name is personal and iOS reports it only as "iPhone".
export const device = { name: modelName ?? osName };
