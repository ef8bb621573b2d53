import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useIntl} from 'react-intl';

import {pickOutboxFile} from '@actions/local/pick_file';
import {DiscardGuard} from '@components/form/discard_guard';
import {THEMES} from '@constants/theme';
import {useSnackBar} from '@context/snack_bar';
import {ThemeContext} from '@context/theme';
import {useAppDispatch} from '@hooks/store';
import {useDocumentTypes} from '@hooks/use_document_types';
import {useErrorSnackBar} from '@hooks/use_error_snack_bar';
import {useHardwareBack} from '@hooks/use_hardware_back';
import {useSubmit} from '@hooks/use_submit';

import {CameraStep} from './components/camera/camera_step';
import {PermissionGate} from './components/camera/permission_gate';
import {FormStep} from './components/form_step';
import {ReviewStep} from './components/review/review_step';
import {addPage, useScanDraft, type ScanDraft} from './use_scan_draft';

import type {DocumentType} from '@typings/api';
import type {RootScreenProps} from '@typings/navigation';
import type {NewDocumentPayload, ScanPage} from '@typings/outbox';

type Step =
    | {name: 'camera'; retakenPageIndex?: number}
    | {name: 'review'; pageIndex: number}
    | {name: 'form'}
    | {name: 'queued'};

function getInitialStep(draft: ScanDraft, isEditing: boolean): Step {
    if (draft.files.length === 0) {
        return {name: 'camera'};
    }
    return isEditing || draft.kind === 'upload' ? {name: 'form'} : {name: 'review', pageIndex: 0};
}

/** Returns undefined when going back leaves the screen. */
function getPreviousStep(step: Step, draft: ScanDraft, isEditing: boolean): Step | undefined {
    if (step.name === 'camera' && step.retakenPageIndex !== undefined) {
        return {name: 'review', pageIndex: step.retakenPageIndex};
    }
    if (step.name === 'review') {
        return isEditing ? {name: 'form'} : {name: 'camera'};
    }
    return step.name === 'form' && draft.kind === 'scan' && !isEditing ? {name: 'review', pageIndex: 0} : undefined;
}

export function ScanScreen({navigation, route}: RootScreenProps<'Scan'>) {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const showSnackBar = useSnackBar();
    const showError = useErrorSnackBar();
    const typesQuery = useDocumentTypes();
    const {draft, setDraft, hasChanges, editedItem, enqueueDraft, discardDraft} =
        useScanDraft(route.params?.outboxItemId, typesQuery.data);
    const {formValues, ...content} = draft;
    const pages = content.kind === 'scan' ? content.files : [];
    const [step, setStep] = useState(() => getInitialStep(draft, editedItem !== undefined));
    const previousStep = getPreviousStep(step, draft, editedItem !== undefined);

    const goBack = () => (previousStep ? setStep(previousStep) : navigation.goBack());
    useHardwareBack(goBack, useIsFocused() && previousStep !== undefined);

    const openReview = (pageIndex: number) => setStep({name: 'review', pageIndex});

    function savePage(page: ScanPage, retakenPageIndex: number | undefined) {
        setDraft((currentDraft) => addPage(currentDraft, page, retakenPageIndex));
        if (retakenPageIndex !== undefined) {
            openReview(retakenPageIndex);
        }
    }

    const [chooseFile, isChoosingFile] = useSubmit(async () => {
        const {data: file, error} = await dispatch(pickOutboxFile());
        if (error) {
            showError(error);
        } else if (file) {
            setDraft({kind: 'upload', files: [file], formValues});
            setStep({name: 'form'});
        }
    });

    async function enqueueDocument(payload: NewDocumentPayload, documentType: DocumentType) {
        const title = payload.title || (content.kind === 'upload' ? content.files[0].name : documentType.name);
        const {error} = await enqueueDraft({...content, payload, title});
        if (error) {
            showError(error);
        } else {
            showSnackBar({tone: 'info', text: intl.formatMessage({id: 'scan.queued', defaultMessage: 'Saved to the outbox.'})});
            setStep({name: 'queued'});
        }
    }

    return (
        <>
            {step.name === 'camera' && (
                <PermissionGate
                    hasPages={pages.length > 0}
                    onChooseFile={chooseFile}
                    onReview={() => openReview(0)}
                    onBack={goBack}
                >
                    <ThemeContext value={THEMES.dark}>
                        <CameraStep
                            pages={pages}
                            retakenPageIndex={step.retakenPageIndex}
                            isPaused={isChoosingFile}
                            onCapture={(page) => savePage(page, step.retakenPageIndex)}
                            onChooseFile={chooseFile}
                            onReview={openReview}
                            onClose={goBack}
                        />
                    </ThemeContext>
                </PermissionGate>
            )}
            {step.name === 'review' && (
                <ReviewStep
                    pages={pages}
                    pageIndex={step.pageIndex}
                    onSelect={openReview}
                    onChange={(files) => setDraft({kind: 'scan', files, formValues})}
                    onOpenCamera={(retakenPageIndex) => setStep({name: 'camera', retakenPageIndex})}
                    onDone={() => setStep({name: 'form'})}
                    onBack={goBack}
                />
            )}
            {step.name === 'form' && draft.files.length > 0 && (
                <FormStep
                    content={content}
                    typesQuery={typesQuery}
                    values={formValues}
                    sendError={editedItem?.error}
                    onChange={(values) => setDraft({...content, formValues: values})}
                    onReview={openReview}
                    onChooseFile={chooseFile}
                    onSubmit={enqueueDocument}
                    onBack={goBack}
                />
            )}
            <DiscardGuard
                hasChanges={hasChanges}
                isSaved={step.name === 'queued'}
                onDiscard={discardDraft}
            />
        </>
    );
}
