import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { MediaPickerAdapter, PickedFile } from '@/lib/adapters/mediaPicker';

function listPhotos(result: ImagePickerResult): PickedFile[] {
  return (result.assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.fileName ?? 'photo.jpg',
    mime: asset.mimeType ?? 'image/jpeg',
  }));
}

export function createNativeMediaPickerAdapter(): MediaPickerAdapter {
  return {
    requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
    takePhoto: async () => listPhotos(await launchCameraAsync({ mediaTypes: 'images' })),
    // The system's photo picker needs no permission.
    pickPhotos: async (maxCount) =>
      listPhotos(
        await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
        }),
      ),
    async pickFile(mimePatterns) {
      const { assets } = await getDocumentAsync({ type: mimePatterns });
      return (assets ?? []).map((asset) => ({
        uri: asset.uri,
        name: asset.name,
        mime: asset.mimeType ?? 'application/octet-stream',
        sizeBytes: asset.size,
      }));
    },
    async getInterruptedPhotos() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? listPhotos(result) : [];
    },
  };
}
