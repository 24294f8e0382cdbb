import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useGetCoverUriQuery } from '../../store/cover.api';
import { Box } from '../Box';

/** Renders nothing if the file is missing or is not an image. */
export function CoverImage({ fileName, mealName }: { fileName: string; mealName: string }) {
  const { t } = useTranslation();
  const { currentData: uri, isError } = useGetCoverUriQuery(fileName);
  const [failedFileName, setFailedFileName] = useState<string | null>(null);

  if (isError || failedFileName === fileName) {
    return null;
  }
  return (
    <Box background="tint" radius="control" style={styles.frame}>
      {uri !== undefined && (
        <Image
          accessible
          aria-label={t('saved.cover.image', { name: mealName })}
          source={{ uri }}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedFileName(fileName)}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 2.4, overflow: 'hidden' },
});
