import {Image, type ImageProps} from 'expo-image';
import {useEffect, useState} from 'react';

import {useServices} from '@context/services';
import {logError} from '@utils/logger';

type Props = Omit<ImageProps, 'source'> & {

    /** Relative to the app's private directory. */
    path: string;
};

export function StoredImage({path, ...imageProps}: Props) {
    const {files} = useServices();
    const [resolved, setResolved] = useState<{path: string; uri: string}>();

    useEffect(() => {
        files.getUri(path).then(
            (uri) => setResolved({path, uri}),
            (cause) => logError(`resolving ${path} failed`, cause),
        );
    }, [files, path]);

    // The library's disk cache would keep a copy that sign-out does not delete.
    return (
        <Image
            {...imageProps}
            source={resolved?.path === path ? resolved.uri : undefined}
            cachePolicy='memory'
        />
    );
}
