import { IMPORT_LIMITS, IMPORT_REFUSALS } from '@countersign/domain/people/importSchemas.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { importUsers, previewImport } from '../api/users';
import { showToast } from '../utils/feedback';
import { pickDocuments } from '../utils/filePicker';
import { useIsMountedRef } from './useIsMountedRef';

const BROWSER_FILE_FILTER = ['.csv', '.tsv', '.txt'];

/** The steps of an import. `preview` is `{ file, createDepartments, plan }` once the server has checked a file. */
export function useUserImport() {
    const [preview, setPreview] = useState(null);
    const [errorMessage, setErrorMessage] = useState(null);
    const isMountedRef = useIsMountedRef();
    const errorCallbacks = {
        onMutate: () => setErrorMessage(null),
        onError: (error) => setErrorMessage(error.message),
    };

    const previewMutation = useMutation({
        mutationFn: previewImport,
        onSuccess: (plan, importInput) => setPreview({ ...importInput, plan }),
        ...errorCallbacks,
    });
    const importMutation = useMutation({ mutationFn: importUsers, ...errorCallbacks, onError: showImportError });

    function showImportError(error) {
        if (isMountedRef.current) {
            setErrorMessage(error.message);
        } else {
            showToast(`The import did not finish. ${error.message}`);
        }
    }

    function checkFile(file) {
        setPreview(null);
        if (file.sizeBytes > IMPORT_LIMITS.maxFileSizeBytes) {
            setErrorMessage(IMPORT_REFUSALS.fileTooLarge.message);
        } else {
            previewMutation.mutate({ file, createDepartments: false });
        }
    }

    async function chooseFile() {
        try {
            const [file] = await pickDocuments(1, BROWSER_FILE_FILTER);
            if (file) {
                checkFile(file);
            }
        } catch {
            setErrorMessage("The file couldn't be opened. Choose it again.");
        }
    }

    return {
        preview,
        errorMessage,
        isChecking: previewMutation.isPending,
        isImporting: importMutation.isPending,
        chooseFile,
        setCreateDepartments: (createDepartments) => previewMutation.mutate({ file: preview.file, createDepartments }),
        startImport: (onSuccess) => importMutation.mutate(preview, { onSuccess }),
    };
}
