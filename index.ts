// Fast Refresh needs this first.
import '@expo/metro-runtime';
// The service starts this runtime with no screen, so the tracker must not wait for the router.
import './src/stores/start';
import 'expo-router/entry';
