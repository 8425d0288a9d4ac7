import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Header } from '../../components/Header';
import { ImportGuide } from '../../components/people/ImportGuide';
import { ImportPreview } from '../../components/people/ImportPreview';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserImport } from '../../hooks/useUserImport';
import { showSuccess } from '../../utils/feedback';
import { formatCount } from '../../utils/format';
import { formatPeopleCount } from '../../utils/peopleFormat';

export function ImportUsersScreen({ navigation }) {
    const isOnline = useIsOnline();
    const { preview, errorMessage, isChecking, isImporting, chooseFile, setCreateDepartments, startImport } =
        useUserImport();

    function handleImported(result) {
        // A retry after a lost response finds that its first attempt has invited everyone.
        const title = result.counts.new > 0 ? `${formatPeopleCount(result.counts.new)} invited` : 'Already invited';
        showSuccess(title, 'The emails go out in the background.');
        navigation.popTo('Users');
    }

    if (!preview) {
        return (
            <ScrollScreen header={<Header variant="close" title="Import a staff list" />}>
                <ImportGuide errorMessage={errorMessage} isChecking={isChecking} onChooseFile={chooseFile} />
            </ScrollScreen>
        );
    }

    const { counts } = preview.plan;
    const isDisabled = !isOnline || isChecking || isImporting;
    const footer = (
        <>
            <ErrorBanner message={errorMessage} />
            {counts.invalid > 0 && (
                <Text
                    variant="caption"
                    align="center"
                >{`${formatCount(counts.invalid, 'row')} with a problem will be left out`}</Text>
            )}
            <Button
                icon="send"
                label={counts.new > 0 ? `Invite ${formatPeopleCount(counts.new)}` : 'Nobody to invite'}
                loading={isImporting}
                disabled={isDisabled || counts.new === 0}
                onPress={() => startImport(handleImported)}
            />
        </>
    );

    return (
        <Screen overlap header={<Header variant="close" title="Check the list" />} footer={footer}>
            <ImportPreview
                preview={preview}
                disabled={isDisabled}
                onChooseFile={chooseFile}
                onChangeCreateDepartments={setCreateDepartments}
            />
        </Screen>
    );
}
