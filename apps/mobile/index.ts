// Android may start the app with no screen, only to run the location task, so it is defined first.
import '@/platform/background-location';
import 'expo-router/entry';
