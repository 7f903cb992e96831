// First, so that a browser loads SQLite alongside the rest of the app.
import './services/database/files';
import 'expo-router/entry';
