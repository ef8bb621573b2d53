import {useImperativeHandle, useMemo, useState} from 'react';

import {drawSamplePage} from './sample_pages';

import type {CameraPermission, CameraPreviewProps, CameraService} from '@typings/platform/camera';

const IMAGE_STYLE = {position: 'absolute', width: '100%', height: '100%', objectFit: 'contain'} as const;
const CHOOSER_STYLE = {position: 'absolute', bottom: 0, padding: 12, color: 'white', font: '13px sans-serif'} as const;

/** Shows the chosen images one after another, or else the sample pages. */
function FakeCameraPreview({ref}: CameraPreviewProps) {
    const [captureCount, setCaptureCount] = useState(0);
    const [chosenUris, setChosenUris] = useState<string[]>([]);
    const photoUri = useMemo(() => chosenUris[0] ?? drawSamplePage(captureCount), [chosenUris, captureCount]);

    useImperativeHandle(ref, () => ({
        async capturePhoto() {
            setCaptureCount(captureCount + 1);
            setChosenUris(chosenUris.slice(1));
            return photoUri;
        },
    }));

    return (
        <>
            <img
                src={photoUri}
                alt=''
                style={IMAGE_STYLE}
            />
            <label style={CHOOSER_STYLE}>
                <u>Preview camera: choose images</u>
                <input
                    type='file'
                    accept='image/*'
                    multiple={true}
                    hidden={true}
                    onChange={({target}) => setChosenUris(Array.from(target.files ?? [], URL.createObjectURL))}
                    data-testid='fake_camera.images.input'
                />
            </label>
        </>
    );
}

export function createFakeCamera(status: CameraPermission['status']): CameraService {
    const permission = {status, requestPermission: async () => undefined};
    return {usePermission: () => permission, Preview: FakeCameraPreview};
}
