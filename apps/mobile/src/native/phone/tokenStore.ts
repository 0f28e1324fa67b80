import type { TokenStore } from '@steadyfork/api-client'
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store'

const TOKEN_KEY = 'sessionToken'
// THIS_DEVICE_ONLY keeps the token from being restored to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const tokenStore: TokenStore = {
  readToken: () => getItemAsync(TOKEN_KEY, OPTIONS),
  saveToken: (token) => setItemAsync(TOKEN_KEY, token, OPTIONS),
  clearToken: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
}
