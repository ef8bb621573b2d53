import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/app_text';
import {StatusTag} from '@components/status_tag';
import {Tag} from '@components/tag';
import {GUTTER} from '@constants/theme';

import type {DocumentDetail} from '@typings/api';

type Props = {
    document: DocumentDetail;
};

const styles = StyleSheet.create({
    heading: {gap: 8, padding: GUTTER},
    tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});

export function DocumentHeading({document}: Props) {
    const currentStage = document.stages.find((stage) => stage.id === document.currentStageId);
    return (
        <View
            style={styles.heading}
            testID='document_detail.heading'
        >
            <AppText
                role='heading'
                size='heading'
                color='headerText'
                isBold={true}
                selectable={true}
            >
                {document.title}
            </AppText>
            <View style={styles.tags}>
                <StatusTag document={document}/>
                {currentStage && <Tag label={currentStage.name}/>}
            </View>
        </View>
    );
}
