// Generated from server/openapi.json by `npm run generate:api`.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report that the process is running. */
        get: operations["checkLiveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answer 503 without PostgreSQL. Sync works without Redis or Celery, which is `degraded`. */
        get: operations["checkReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in. Answers 401 for wrong credentials, 403 for a disabled account, 429 if throttled. */
        post: operations["logIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Email a one-time code. The answer is the same whether or not the account exists. */
        post: operations["requestPasswordCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set a password with a one-time code, end the account's sign-ins, and sign in. */
        post: operations["resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a refresh token for a new pair of tokens. */
        post: operations["refreshTokens"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End the sign-in of the bearer token, which is an access or revocation token. */
        post: operations["logOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{client_id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        /** Read one client. Clients and nominees receive the profile without staff fields. */
        get: operations["getClient"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{client_id}/emergency-contacts": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        /** List a client's emergency contacts, first to call first. */
        get: operations["listEmergencyContacts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/shifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the shifts that overlap one day, by start time. Cancelled shifts are omitted. */
        get: operations["getTeamDay"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/shifts/{shift_id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        /** Read a shift with its review and every worker's evidence. */
        get: operations["getTeamShift"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/shifts/{shift_id}/corrections": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Correct a worker's times. The original clock events are kept. */
        post: operations["correctShiftTimes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/shifts/{shift_id}/site": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set a client's missing site coordinates from one of the shift's clock-ins. */
        post: operations["setClientSite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/shift-reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the open reviews, one per shift: most urgent first, then newest first. */
        get: operations["listShiftReviews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/shift-reviews/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept reviews. If any has changed since it was read, none is accepted. */
        post: operations["acceptShiftReviews"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List notes with their addenda, newest first. */
        get: operations["listNoteThreads"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes/filter-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the clients and staff by which the caller can filter notes. */
        get: operations["listNoteFilterOptions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes/{note_id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        /** Read one note with its addenda. */
        get: operations["getNoteThread"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes/{note_id}/retraction": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        get?: never;
        /** Remove a note that was filed on the wrong client. It stays stored for audit. */
        put: operations["retractNote"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/incidents/open": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the 200 most urgent open incidents of the caller's teams. */
        get: operations["listOpenIncidentReviews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/incidents/{note_id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        /** Read an incident's report, classifications and deadlines. */
        get: operations["getIncidentReview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/incidents/{note_id}/acknowledgement": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        get?: never;
        /** Tell the author that the incident was seen, and stop its escalation. */
        put: operations["acknowledgeIncident"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/incidents/{note_id}/awareness": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        get?: never;
        /** Record when the provider became aware. Deadlines count from this time. */
        put: operations["recordIncidentAwareness"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/incidents/{note_id}/classifications": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Classify the incident under a reporting scheme. Sending it again is safe. */
        post: operations["addIncidentClassification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/incidents/{note_id}/classifications/{classification_id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
                classification_id: string;
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a classification for which no notice is recorded. */
        delete: operations["removeIncidentClassification"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/incidents/{note_id}/deadlines/{deadline_id}/notice": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
                deadline_id: string;
            };
            cookie?: never;
        };
        get?: never;
        /** Record that the provider notified the regulator. Verandah itself notifies none. */
        put: operations["recordRegulatorNotice"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/incidents/{note_id}/closure": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        get?: never;
        /** Close the review with an outcome. Every deadline must have a recorded notice. */
        put: operations["closeIncident"];
        post?: never;
        /** Open a closed review again. */
        delete: operations["reopenIncident"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{client_id}/form-responses": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        /** List a client's responses, newest first: a worker's own, or all for a coordinator. */
        get: operations["listClientFormResponses"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/form-responses/{response_id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                response_id: string;
            };
            cookie?: never;
        };
        /** Read one response with its template version and addenda. */
        get: operations["getFormResponse"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/form-templates/{template_id}/versions/{version}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                template_id: string;
                version: number;
            };
            cookie?: never;
        };
        /** Read any published version of a template. */
        get: operations["getFormTemplateVersion"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Store a photo or PDF for a client or a conversation. Sending it again is safe. */
        post: operations["uploadMedia"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{media_id}/url": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                media_id: string;
            };
            cookie?: never;
        };
        /** Create a short-lived URL that downloads a file, or a photo's thumbnail. */
        get: operations["getMediaUrl"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{client_id}/media": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        /** List a client's photos and files, newest first. */
        get: operations["listClientMedia"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{client_id}/documents": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        /** List the client's documents that the caller may read, newest first. */
        get: operations["listClientDocuments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{document_id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                document_id: string;
            };
            cookie?: never;
        };
        /** Read one document's metadata. */
        get: operations["getDocument"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{document_id}/url": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                document_id: string;
            };
            cookie?: never;
        };
        /** Create a short-lived URL that downloads the document's PDF. */
        get: operations["getDocumentUrl"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add the conversation with a colleague or a client to the caller's next pull. */
        post: operations["openConversation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/recipients": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search the people with whom the caller can open a conversation. */
        get: operations["listMessageRecipients"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        /** List who can read a conversation now, and how far each has read. */
        get: operations["listConversationMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        /** Page a conversation's messages, newest first. The oldest has `sequence` 1. */
        get: operations["listMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/socket-tokens": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Get a token for Socket.IO at `/ws?token=`. It lasts 30 seconds and opens nothing else. */
        post: operations["createSocketToken"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/change-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the requests of the coordinator's teams, newest first. */
        get: operations["listChangeRequests"];
        put?: never;
        /** Ask to change a scheduled visit that starts in more than 24 hours. */
        post: operations["createChangeRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/change-requests/{change_request_id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                change_request_id: string;
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Withdraw a pending request. */
        post: operations["withdrawChangeRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/change-requests/{change_request_id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                change_request_id: string;
            };
            cookie?: never;
        };
        /** Read a request, with anything that prevents or complicates its approval. */
        get: operations["reviewChangeRequest"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/change-requests/{change_request_id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                change_request_id: string;
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve a pending request, and move or cancel its shift. */
        post: operations["approveChangeRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/change-requests/{change_request_id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                change_request_id: string;
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline a pending request, with a note for the requester. */
        post: operations["declineChangeRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{client_id}/past-visits": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        /** List the visits that have started, newest first. */
        get: operations["listPastVisits"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{client_id}/access": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        /** List the people who can currently read the client's information in the app. */
        get: operations["listPeopleWithAccess"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{client_id}/contact-details": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change the phone number or email address that staff use to reach the client. */
        patch: operations["updateClientContactDetails"];
        trace?: never;
    };
    "/clients/{client_id}/emergency-contacts/{contact_id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
                contact_id: string;
            };
            cookie?: never;
        };
        get?: never;
        /** Add or change an emergency contact. The phone makes the id of a new one. */
        put: operations["saveEmergencyContact"];
        post?: never;
        /** Delete an emergency contact. */
        delete: operations["deleteEmergencyContact"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{client_id}/emergency-contact-order": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        get?: never;
        /** Set the order in which emergency contacts are called. */
        put: operations["orderEmergencyContacts"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feedback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a coordinator's teams' feedback, or the caller's own, newest first. */
        get: operations["listFeedback"];
        put?: never;
        /** Send feedback or a complaint to the provider. */
        post: operations["createFeedback"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feedback/{feedback_id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                feedback_id: string;
            };
            cookie?: never;
        };
        /** Read one item of feedback. */
        get: operations["getFeedback"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feedback/{feedback_id}/acknowledge": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                feedback_id: string;
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record that a coordinator has read the feedback, with any reply to its author. */
        post: operations["acknowledgeFeedback"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change the caller's own phone number or email address. */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/profile/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change the caller's password, and end their other sign-ins. */
        post: operations["changeOwnPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profile/auth-sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's signed-in devices, newest first. */
        get: operations["listAuthSessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profile/auth-sessions/{auth_session_id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                auth_session_id: string;
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** End one of the caller's sign-ins. That device wipes its cache at its next request. */
        delete: operations["revokeAuthSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profile/deletion-request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record a deletion request and email the provider. Repeating it changes nothing. */
        post: operations["requestDataDeletion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/pull": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read what changed in the caller's working set since an earlier pull. */
        get: operations["pullChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/push": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Store outbox items. Sending an item again is safe. */
        post: operations["pushItems"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/teams": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create or update records by external id. A batch applies whole or not at all. */
        post: operations["upsertTeams"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create or update records by external id. A batch applies whole or not at all. */
        post: operations["upsertUsers"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/clients": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create or update records by external id. A batch applies whole or not at all. */
        post: operations["upsertClients"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/emergency-contacts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create or update records by external id. A batch applies whole or not at all. */
        post: operations["upsertEmergencyContacts"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/client-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create or update records by external id. A batch applies whole or not at all. */
        post: operations["upsertClientLinks"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/shifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create or update records by external id. A batch applies whole or not at all. */
        post: operations["upsertShifts"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/form-templates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create or update records by external id. A batch applies whole or not at all. */
        post: operations["upsertFormTemplates"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/funding-categories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create or update records by external id. A batch applies whole or not at all. */
        post: operations["upsertFundingCategories"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Publish a PDF for a client. Other content under the same external id replaces it. */
        post: operations["uploadDocument"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/documents/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Remove a document from every phone. The server retains it. */
        post: operations["withdrawDocument"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/imports/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                kind: "teams" | "users" | "clients" | "emergency-contacts" | "client-links" | "shifts" | "funding";
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Queue a CSV or XLSX file for import. */
        post: operations["startImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/imports/{import_id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                import_id: string;
            };
            cookie?: never;
        };
        /** Read an import's status, progress, counts and errors. */
        get: operations["getImport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read what the app produced since `cursor`. Keep `nextCursor` for the next call. */
        get: operations["readChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/media/{media_id}/url": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                media_id: string;
            };
            cookie?: never;
        };
        /** Get a short-lived download address for a `media_item` of the feed. */
        get: operations["createProviderMediaUrl"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/exports/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                kind: "timesheets" | "service-logs" | "notes" | "incidents" | "form-responses" | "audit-events";
            };
            cookie?: never;
        };
        /** Download a report for a range of local dates, both inclusive. */
        get: operations["downloadExport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/provider/client-archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download one client's whole record with its files. */
        get: operations["downloadClientArchive"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Error: {
            /** @description Stable identifier. */
            code: string;
            /** @description Technical description. */
            message: string;
            details?: {
                [key: string]: unknown;
            };
        };
        PaginationMetadata: {
            /** @description Total number of items. */
            total?: number;
            /** @description Total number of pages. */
            total_pages?: number;
            /** @description First available page number. */
            first_page?: number;
            /** @description Last available page number. */
            last_page?: number;
            /** @description Current page number. */
            page?: number;
            /** @description Previous page number. */
            previous_page?: number;
            /** @description Next page number. */
            next_page?: number;
        };
        Health: {
            /** @enum {string} */
            status: "ok" | "degraded";
        };
        Readiness: {
            /** @enum {string} */
            status: "ok" | "degraded";
            /** @enum {string|null} */
            cause: "redis_unavailable" | "jobs_stopped" | null;
        };
        LoginRequest: {
            orgCode: string;
            username: string;
            password: string;
            /** @default null */
            deviceName?: string | null;
        };
        SignedInUser: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            username: string;
            /** @enum {string} */
            role: "worker" | "coordinator" | "client" | "nominee";
            displayName: string;
        };
        LoginResponse: {
            accessToken: string;
            refreshToken: string;
            /** @description Accepted only by /auth/logout. */
            revocationToken: string;
            user: components["schemas"]["SignedInUser"];
            /** @description AES-256 key in base64. */
            databaseKey: string;
        };
        PasswordCodeRequest: {
            orgCode: string;
            username: string;
        };
        PasswordReset: {
            orgCode: string;
            username: string;
            password: string;
            /** @default null */
            deviceName?: string | null;
            code: string;
        };
        RefreshRequest: {
            refreshToken: string;
        };
        TokenPair: {
            accessToken: string;
            refreshToken: string;
        };
        Client: {
            /** Format: uuid */
            id: string;
            fullName: string;
            preferredName: string | null;
            /** Format: date */
            dob: string;
            address: string;
            phone: string | null;
            email: string | null;
            siteLat: number | null;
            siteLng: number | null;
            ndisNumber: string | null;
            alerts: string[];
            /** Format: date-time */
            alertsChangedAt: string | null;
            keyNeeds: string[];
            entryInstructions: string | null;
            carePlanSummary: string | null;
            goals: string[];
        };
        ClientProfile: {
            /** Format: uuid */
            id: string;
            fullName: string;
            preferredName: string | null;
            /** Format: date */
            dob: string;
            address: string;
            phone: string | null;
            email: string | null;
        };
        EmergencyContact: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string;
            name: string;
            relationship: string;
            phone: string;
            priority: number;
        };
        ProgressCounts: {
            notStarted: number;
            late: number;
            inProgress: number;
            done: number;
        };
        Shift: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            workerId: string | null;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            tasks: string[];
            supportItem: string | null;
            formTemplateIds: string[];
            address: string | null;
            siteLat: number | null;
            siteLng: number | null;
            /** @enum {string} */
            status: "scheduled" | "in_progress" | "completed" | "missed" | "cancelled";
            /** Format: date-time */
            clockInAt: string | null;
            /** Format: date-time */
            clockOutAt: string | null;
            clockInLat: number | null;
            clockInLng: number | null;
            clockInDistanceM: number | null;
            clockOutDistanceM: number | null;
            /** @enum {string|null} */
            locationFlag: "ok" | "outside" | "unavailable" | null;
        };
        StaffContact: {
            /** Format: uuid */
            id: string;
            displayName: string;
            phone: string | null;
            /** Format: date-time */
            lastSyncAt: string | null;
        };
        ShiftSummary: {
            shift: components["schemas"]["Shift"];
            clientName: string;
            worker: components["schemas"]["StaffContact"] | null;
        };
        TeamDay: {
            nextCursor: string | null;
            counts: components["schemas"]["ProgressCounts"];
            /**
             * Format: date-time
             * @description A scheduled shift that starts before this time is late.
             */
            lateBefore: string;
            items: components["schemas"]["ShiftSummary"][];
        };
        ShiftReview: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            shiftId: string;
            /** @enum {string} */
            status: "open" | "accepted" | "corrected" | "cleared";
            /** @description Most urgent first. */
            pendingReasons: ("client_absent" | "missed" | "no_clock_out" | "shift_changed" | "time_correction" | "outside_site" | "outside_window" | "implausible_time" | "location_unavailable")[];
            /** Format: date-time */
            openedAt: string;
            /** @description A decision names it, so that it covers only what was read. */
            version: number;
        };
        ProposedTimes: {
            /** Format: uuid */
            workerId: string;
            /** Format: date-time */
            clockInAt: string;
            /** Format: date-time */
            clockOutAt: string | null;
            reason: string;
        };
        ClockEvent: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            authorId: string;
            /** @enum {string} */
            kind: "clock_in" | "clock_out";
            /** Format: date-time */
            occurredAt: string;
            /** Format: date-time */
            receivedAt: string;
            accuracyM: number | null;
            distanceM: number | null;
            /** @enum {string} */
            locationFlag: "ok" | "outside" | "unavailable";
            reason: string | null;
        };
        ShiftCorrection: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            shiftId: string;
            /** Format: uuid */
            workerId: string;
            /** Format: uuid */
            coordinatorId: string;
            /** Format: date-time */
            clockInAt: string;
            /** Format: date-time */
            clockOutAt: string | null;
            reason: string;
            /** Format: date-time */
            createdAt: string;
        };
        TimeCorrectionRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            shiftId: string;
            /** Format: uuid */
            authorId: string;
            /** Format: date-time */
            recordedAt: string;
            /** Format: date-time */
            clockInAt: string;
            /** Format: date-time */
            clockOutAt: string | null;
            reason: string;
        };
        TaskOutcome: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            shiftId: string;
            /** Format: uuid */
            authorId: string;
            /** Format: date-time */
            recordedAt: string;
            task: string;
            occurrence: number;
            isDone: boolean;
            reason: string | null;
        };
        SignedConfirmation: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            shiftId: string;
            /** Format: uuid */
            authorId: string;
            /** Format: date-time */
            recordedAt: string;
            /** @enum {string} */
            outcome: "delivered" | "client_absent";
            travelToClientKm: number;
            travelWithClientKm: number;
            /** @enum {string} */
            method: "signature" | "typed_name" | "not_confirmed";
            /** @enum {string|null} */
            confirmerRole: "client" | "representative" | null;
            confirmerName: string | null;
            reason: string | null;
            signature: string | null;
        };
        TeamShiftDetail: {
            shift: components["schemas"]["Shift"];
            clientName: string;
            worker: components["schemas"]["StaffContact"] | null;
            address: string;
            review: components["schemas"]["ShiftReview"] | null;
            proposedTimes: components["schemas"]["ProposedTimes"] | null;
            /**
             * Format: uuid
             * @description A clock-in that can supply the client's missing coordinates.
             */
            siteEventId: string | null;
            staff: components["schemas"]["StaffContact"][];
            clockEvents: components["schemas"]["ClockEvent"][];
            corrections: components["schemas"]["ShiftCorrection"][];
            timeCorrectionRequests: components["schemas"]["TimeCorrectionRequest"][];
            taskOutcomes: components["schemas"]["TaskOutcome"][];
            confirmations: components["schemas"]["SignedConfirmation"][];
        };
        CorrectTimes: {
            /** Format: date-time */
            clockInAt: string;
            /**
             * Format: date-time
             * @default null
             */
            clockOutAt?: string | null;
            reason: string;
            /** Format: uuid */
            workerId: string;
            /**
             * @description The open review that this correction closes.
             * @default null
             */
            reviewVersion?: number | null;
        };
        SetSite: {
            /** Format: uuid */
            clockEventId: string;
        };
        ShiftReviewSummary: {
            shift: components["schemas"]["Shift"];
            clientName: string;
            worker: components["schemas"]["StaffContact"] | null;
            review: components["schemas"]["ShiftReview"];
            evidenceAuthor: components["schemas"]["StaffContact"] | null;
            flaggedEvent: components["schemas"]["ClockEvent"] | null;
            proposedTimes: components["schemas"]["ProposedTimes"] | null;
        };
        ShiftReviewPage: {
            nextCursor: string | null;
            totalCount: number;
            items: components["schemas"]["ShiftReviewSummary"][];
        };
        ReviewVersion: {
            /** Format: uuid */
            shiftId: string;
            version: number;
        };
        AcceptReviews: {
            reviews: components["schemas"]["ReviewVersion"][];
        };
        IncidentDetail: {
            category: string;
            /** @enum {string} */
            severity: "low" | "medium" | "high" | "critical";
            /** Format: date-time */
            occurredAt: string;
            peopleInvolved: string;
            immediateAction: string;
            reportable: boolean;
            location: string | null;
            witnesses: string | null;
            harm: string | null;
            handoverSummary: string | null;
        };
        Note: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            shiftId: string | null;
            /** Format: uuid */
            authorId: string;
            /** @enum {string} */
            type: "progress" | "case" | "incident";
            body: string;
            goals: string[];
            /** Format: uuid */
            parentNoteId: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            submittedAt: string;
            /** Format: date-time */
            receivedAt: string;
            incident: components["schemas"]["IncidentDetail"] | null;
        };
        Name: {
            /** Format: uuid */
            id: string;
            name: string;
        };
        NoteThread: {
            note: components["schemas"]["Note"];
            /** @description Oldest first. */
            addenda: components["schemas"]["Note"][];
            clientName: string;
            authors: components["schemas"]["Name"][];
        };
        NoteThreadPage: {
            nextCursor: string | null;
            items: components["schemas"]["NoteThread"][];
            /**
             * Format: date-time
             * @description Set if a search stopped here; `nextCursor` continues it.
             */
            searchedUntil: string | null;
        };
        NoteFilterOptions: {
            clients: components["schemas"]["Name"][];
            authors: components["schemas"]["Name"][];
        };
        RetractionRequest: {
            reason: string;
        };
        NextDeadline: {
            /** Format: date-time */
            dueAt: string;
            /** @enum {string} */
            kind: "first_notice" | "full_report";
            /**
             * @description Null while a reportable incident has no classification.
             * @enum {string|null}
             */
            scheme: "ndis" | "sirs" | "cims" | "other" | null;
        };
        IncidentSummary: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string;
            clientName: string;
            authorName: string;
            category: string;
            /** @enum {string} */
            severity: "low" | "medium" | "high" | "critical";
            reportable: boolean;
            /** Format: date-time */
            submittedAt: string;
            /** Format: date-time */
            acknowledgedAt: string | null;
            nextDeadline: components["schemas"]["NextDeadline"] | null;
        };
        OpenIncidents: {
            items: components["schemas"]["IncidentSummary"][];
            totalCount: number;
        };
        IncidentClassification: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            scheme: "ndis" | "sirs" | "cims" | "other";
            /** @enum {string|null} */
            reportableType: "death" | "serious_injury" | "abuse_or_neglect" | "unlawful_contact" | "sexual_misconduct" | "unauthorised_restrictive_practice" | "unreasonable_force" | "unlawful_sexual_contact" | "psychological_abuse" | "unexpected_death" | "stealing_or_coercion" | "neglect" | "inappropriate_restrictive_practice" | "unexplained_absence" | null;
            causedHarm: boolean | null;
            priority: number | null;
            schemeName: string | null;
        };
        IncidentDeadline: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            classificationId: string;
            /** @enum {string} */
            kind: "first_notice" | "full_report";
            /** Format: date-time */
            dueAt: string;
            /** Format: date-time */
            notifiedAt: string | null;
            reference: string | null;
        };
        ReportableTypes: {
            ndis: ("death" | "serious_injury" | "abuse_or_neglect" | "unlawful_contact" | "sexual_misconduct" | "unauthorised_restrictive_practice" | "unreasonable_force" | "unlawful_sexual_contact" | "psychological_abuse" | "unexpected_death" | "stealing_or_coercion" | "neglect" | "inappropriate_restrictive_practice" | "unexplained_absence")[];
            sirs: ("death" | "serious_injury" | "abuse_or_neglect" | "unlawful_contact" | "sexual_misconduct" | "unauthorised_restrictive_practice" | "unreasonable_force" | "unlawful_sexual_contact" | "psychological_abuse" | "unexpected_death" | "stealing_or_coercion" | "neglect" | "inappropriate_restrictive_practice" | "unexplained_absence")[];
        };
        IncidentReview: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string;
            clientName: string;
            authorName: string;
            category: string;
            /** @enum {string} */
            severity: "low" | "medium" | "high" | "critical";
            reportable: boolean;
            /** Format: date-time */
            submittedAt: string;
            /** Format: date-time */
            acknowledgedAt: string | null;
            nextDeadline: components["schemas"]["NextDeadline"] | null;
            thread: components["schemas"]["NoteThread"];
            authorPhone: string | null;
            acknowledgedByName: string | null;
            /** Format: date-time */
            awareAt: string | null;
            classifications: components["schemas"]["IncidentClassification"][];
            deadlines: components["schemas"]["IncidentDeadline"][];
            outcome: string | null;
            /** Format: date-time */
            closedAt: string | null;
            closedByName: string | null;
            reportableTypes: components["schemas"]["ReportableTypes"];
        };
        AwarenessRequest: {
            /** Format: date-time */
            awareAt: string;
        };
        ClassificationRequest: {
            /** @enum {string} */
            scheme: "ndis" | "sirs" | "cims" | "other";
            /**
             * @description For NDIS and SIRS.
             * @enum {string}
             */
            reportableType?: "death" | "serious_injury" | "abuse_or_neglect" | "unlawful_contact" | "sexual_misconduct" | "unauthorised_restrictive_practice" | "unreasonable_force" | "unlawful_sexual_contact" | "psychological_abuse" | "unexpected_death" | "stealing_or_coercion" | "neglect" | "inappropriate_restrictive_practice" | "unexplained_absence";
            /** @description For an unauthorised restrictive practice. */
            causedHarm?: boolean;
            /**
             * @description For SIRS.
             * @enum {integer}
             */
            priority?: 1 | 2;
            /** @description For another scheme. */
            schemeName?: string;
            /**
             * Format: date
             * @description For another scheme.
             */
            dueDate?: string;
        };
        RegulatorNoticeRequest: {
            /** Format: date-time */
            notifiedAt: string;
            /** @default null */
            reference?: string | null;
        };
        ClosureRequest: {
            outcome: string;
        };
        FormResponseSummary: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            templateId: string;
            /** Format: uuid */
            shiftId: string | null;
            name: string;
            /** @enum {string} */
            kind: "checklist" | "assessment" | "workflow";
            authorName: string;
            /** Format: date-time */
            submittedAt: string;
        };
        FormResponsePage: {
            nextCursor: string | null;
            items: components["schemas"]["FormResponseSummary"][];
        };
        FormResponse: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            templateId: string;
            templateVersion: number;
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            shiftId: string | null;
            /** Format: uuid */
            authorId: string;
            answers: {
                [key: string]: unknown;
            };
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            submittedAt: string;
        };
        FormCondition: {
            field: string;
            /** @enum {string} */
            operator: "answered" | "equals" | "not_equals" | "includes" | "greater_than" | "less_than";
            value?: string | number | boolean;
        };
        FormVisibilityRule: {
            /** @enum {string} */
            match?: "all" | "any";
            conditions: components["schemas"]["FormCondition"][];
        };
        FormOption: {
            value: string;
            label: string;
        };
        FormField: {
            id: string;
            /** @enum {string} */
            type: "text" | "long_text" | "number" | "date" | "time" | "yes_no" | "single_choice" | "multiple_choice" | "scale" | "photo" | "signature" | "instructions";
            label: string;
            help?: string;
            required?: boolean;
            showIf?: components["schemas"]["FormVisibilityRule"];
            options?: components["schemas"]["FormOption"][];
            min?: number;
            max?: number;
            earliest?: string;
            latest?: string;
            integer?: boolean;
            unit?: string;
            minLabel?: string;
            maxLabel?: string;
        };
        FormSection: {
            id: string;
            title: string;
            description?: string;
            showIf?: components["schemas"]["FormVisibilityRule"];
            fields: components["schemas"]["FormField"][];
        };
        FormDefinition: {
            sections: components["schemas"]["FormSection"][];
        };
        FormTemplateVersion: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            templateId: string;
            version: number;
            name: string;
            /** @enum {string} */
            kind: "checklist" | "assessment" | "workflow";
            schema: components["schemas"]["FormDefinition"];
        };
        FormAddendum: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            responseId: string;
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            authorId: string;
            body: string;
            /** Format: date-time */
            submittedAt: string;
        };
        FormResponseDetail: {
            response: components["schemas"]["FormResponse"];
            templateVersion: components["schemas"]["FormTemplateVersion"];
            addenda: components["schemas"]["FormAddendum"][];
            clientName: string;
            authorNames: {
                [key: string]: string;
            };
        };
        MediaUpload: {
            /**
             * Format: uuid
             * @description Made on the phone.
             */
            id: string;
            /**
             * Format: binary
             * @description JPEG, PNG or PDF, at most 25 MB.
             */
            file: string;
            /**
             * Format: uuid
             * @default null
             */
            clientId?: string | null;
            /**
             * Format: uuid
             * @default null
             */
            noteId?: string | null;
            /**
             * Format: uuid
             * @default null
             */
            formResponseId?: string | null;
            /**
             * Format: uuid
             * @default null
             */
            conversationId?: string | null;
            /** @default null */
            fileName?: string | null;
            /** @default null */
            caption?: string | null;
            /**
             * Format: date-time
             * @default null
             */
            createdAt?: string | null;
        };
        UploadedMediaItem: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string | null;
            /** Format: uuid */
            noteId: string | null;
            /** Format: uuid */
            formResponseId: string | null;
            /** Format: uuid */
            conversationId: string | null;
            /** Format: uuid */
            uploaderId: string;
            /** @enum {string} */
            kind: "photo" | "document";
            fileName: string;
            mime: string;
            sizeBytes: number;
            caption: string | null;
            /** Format: date-time */
            createdAt: string;
            storageKey: string;
        };
        SignedUrl: {
            url: string;
            /** Format: date-time */
            expiresAt: string;
        };
        MediaItem: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string | null;
            /** Format: uuid */
            noteId: string | null;
            /** Format: uuid */
            formResponseId: string | null;
            /** Format: uuid */
            conversationId: string | null;
            /** Format: uuid */
            uploaderId: string;
            /** @enum {string} */
            kind: "photo" | "document";
            fileName: string;
            mime: string;
            sizeBytes: number;
            caption: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        MediaPage: {
            nextCursor: string | null;
            items: components["schemas"]["MediaItem"][];
        };
        Document: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string;
            /** @enum {string} */
            kind: "care_plan" | "service_agreement" | "statement" | "other";
            title: string;
            summary: string | null;
            sizeBytes: number;
            /** Format: date-time */
            publishedAt: string;
        };
        DocumentPage: {
            nextCursor: string | null;
            items: components["schemas"]["Document"][];
        };
        OpenConversation: {
            /** Format: uuid */
            userId?: string;
            /** Format: uuid */
            clientId?: string;
        };
        Conversation: {
            /**
             * Format: uuid
             * @description For a team or client, that record's id.
             */
            id: string;
            /** @enum {string} */
            kind: "team" | "direct" | "client";
            /** @description The team's or client's name. */
            title: string | null;
            /** Format: uuid */
            firstUserId: string | null;
            /** Format: uuid */
            secondUserId: string | null;
            lastSequence: number;
        };
        Participant: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /** @enum {string} */
            role: "worker" | "coordinator" | "client" | "nominee";
        };
        ClientRecipient: {
            /** Format: uuid */
            id: string;
            fullName: string;
        };
        Recipients: {
            staff: components["schemas"]["Participant"][];
            clients: components["schemas"]["ClientRecipient"][];
            /** @description A longer `search` finds the rest. */
            isTruncated: boolean;
        };
        ConversationMember: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /** @enum {string} */
            role: "worker" | "coordinator" | "client" | "nominee";
            /** @description The last message that they read. */
            readSequence: number;
        };
        ConversationMembers: {
            items: components["schemas"]["ConversationMember"][];
        };
        Message: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            conversationId: string;
            sequence: number;
            /** Format: uuid */
            senderId: string;
            body: string;
            /** Format: uuid */
            mediaId: string | null;
            attachment: components["schemas"]["MediaItem"] | null;
            /** Format: date-time */
            sentAt: string;
            /** Format: date-time */
            receivedAt: string;
        };
        MessagePage: {
            items: components["schemas"]["Message"][];
            senders: components["schemas"]["Participant"][];
        };
        SocketToken: {
            token: string;
        };
        NewChangeRequest: {
            /**
             * Format: uuid
             * @description Made on the phone, so that a retry is safe.
             */
            id: string;
            /** Format: uuid */
            shiftId: string;
            /**
             * Format: date-time
             * @description The visit's start as the requester saw it.
             */
            originalStart: string;
            /** @enum {string} */
            kind: "reschedule" | "cancel" | "other";
            /**
             * Format: date-time
             * @default null
             */
            proposedStart?: string | null;
            /**
             * Format: date-time
             * @default null
             */
            proposedEnd?: string | null;
            reason: string;
        };
        ChangeRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            shiftId: string;
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            requesterId: string;
            /** @enum {string} */
            kind: "reschedule" | "cancel" | "other";
            /** Format: date-time */
            originalStart: string;
            /** Format: date-time */
            originalEnd: string;
            /** Format: date-time */
            proposedStart: string | null;
            /** Format: date-time */
            proposedEnd: string | null;
            reason: string;
            /** @enum {string} */
            status: "pending" | "approved" | "declined" | "withdrawn";
            responseNote: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            closedAt: string | null;
        };
        TeamChangeRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            shiftId: string;
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            requesterId: string;
            /** @enum {string} */
            kind: "reschedule" | "cancel" | "other";
            /** Format: date-time */
            originalStart: string;
            /** Format: date-time */
            originalEnd: string;
            /** Format: date-time */
            proposedStart: string | null;
            /** Format: date-time */
            proposedEnd: string | null;
            reason: string;
            /** @enum {string} */
            status: "pending" | "approved" | "declined" | "withdrawn";
            responseNote: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            closedAt: string | null;
            clientName: string;
            requesterName: string;
        };
        ChangeRequestPage: {
            nextCursor: string | null;
            items: components["schemas"]["TeamChangeRequest"][];
        };
        RosterClash: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
        };
        ChangeRequestReview: {
            changeRequest: components["schemas"]["TeamChangeRequest"];
            workerName: string | null;
            /** @enum {string|null} */
            approvalBlocker: "visit_changed" | "visit_started" | "proposed_time_passed" | null;
            clashes: components["schemas"]["RosterClash"][];
        };
        Approval: {
            /** @default null */
            note?: string | null;
            /** @description The clashing shifts that the coordinator has seen. */
            acceptedClashIds?: string[];
        };
        Refusal: {
            note: string;
        };
        Visit: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            workerId: string | null;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            tasks: string[];
            /** @description Null for a visit at home. */
            address: string | null;
            /** @enum {string} */
            status: "scheduled" | "in_progress" | "completed" | "missed" | "cancelled";
            /** Format: date-time */
            clockInAt: string | null;
            /** Format: date-time */
            clockOutAt: string | null;
        };
        PastVisit: {
            visit: components["schemas"]["Visit"];
            workerName: string | null;
        };
        PastVisitPage: {
            nextCursor: string | null;
            items: components["schemas"]["PastVisit"][];
        };
        PersonWithAccess: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /** @enum {string} */
            role: "worker" | "coordinator" | "client" | "nominee";
            /** @description Empty for staff. */
            permissions: ("view_visits" | "request_changes" | "send_messages" | "view_documents" | "view_funding" | "edit_contacts")[];
            /** Format: date */
            endDate: string | null;
        };
        AccessList: {
            items: components["schemas"]["PersonWithAccess"][];
        };
        ClientContactDetails: {
            phone?: string | null;
            email?: string | null;
        };
        EmergencyContactValues: {
            name: string;
            relationship: string;
            phone: string;
        };
        EmergencyContactOrder: {
            /** @description Every contact, first to call first. */
            contactIds: string[];
        };
        EmergencyContactList: {
            items: components["schemas"]["EmergencyContact"][];
        };
        NewFeedback: {
            /**
             * Format: uuid
             * @description Made on the phone, so that a retry is safe.
             */
            id: string;
            /** Format: uuid */
            clientId: string;
            /** @enum {string} */
            kind: "compliment" | "suggestion" | "complaint";
            body: string;
        };
        Feedback: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string;
            clientName: string;
            authorName: string;
            /** @enum {string} */
            kind: "compliment" | "suggestion" | "complaint";
            body: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            acknowledgedAt: string | null;
            reply: string | null;
        };
        FeedbackPage: {
            nextCursor: string | null;
            items: components["schemas"]["Feedback"][];
        };
        FeedbackAcknowledgement: {
            /** @default null */
            reply?: string | null;
        };
        OwnContactDetails: {
            phone?: string | null;
            email?: string | null;
            /** @description Required when `email` changes. */
            currentPassword?: string;
        };
        Profile: {
            /** Format: uuid */
            id: string;
            username: string;
            displayName: string;
            phone: string | null;
            email: string | null;
            /** Format: date-time */
            deletionRequestedAt: string | null;
        };
        PasswordChange: {
            currentPassword: string;
            newPassword: string;
        };
        AuthSession: {
            /** Format: uuid */
            id: string;
            deviceName: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastSyncAt: string | null;
        };
        AuthSessionList: {
            /** Format: uuid */
            currentId: string;
            items: components["schemas"]["AuthSession"][];
        };
        Organisation: {
            /** Format: uuid */
            id: string;
            code: string;
            name: string;
            timezone: string;
            /** @enum {string} */
            state: "ACT" | "NSW" | "NT" | "QLD" | "SA" | "TAS" | "VIC" | "WA";
            onCallPhone: string | null;
            contactEmail: string;
            cancellationNoticeDays: number;
        };
        Person: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /** @enum {string} */
            role: "worker" | "coordinator" | "client" | "nominee";
        };
        ShiftConfirmation: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            shiftId: string;
            /** Format: uuid */
            authorId: string;
            /** Format: date-time */
            recordedAt: string;
            /** @enum {string} */
            outcome: "delivered" | "client_absent";
            travelToClientKm: number;
            travelWithClientKm: number;
            /** @enum {string} */
            method: "signature" | "typed_name" | "not_confirmed";
            /** @enum {string|null} */
            confirmerRole: "client" | "representative" | null;
            confirmerName: string | null;
            reason: string | null;
        };
        IncidentHandover: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            authorId: string;
            summary: string;
            /** Format: date-time */
            changedAt: string;
        };
        IncidentReceipt: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            alertedAt: string | null;
            /** Format: date-time */
            acknowledgedAt: string | null;
            /** Format: uuid */
            acknowledgedById: string | null;
            /** Format: date-time */
            closedAt: string | null;
        };
        FormTemplate: {
            /** Format: uuid */
            id: string;
            name: string;
            /** @enum {string} */
            kind: "checklist" | "assessment" | "workflow";
            /** @description The version that a new response uses. */
            version: number;
        };
        DocumentRead: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            documentId: string;
            /** Format: date-time */
            readAt: string;
        };
        FundingCategory: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string;
            name: string;
            /** Format: date */
            periodStart: string;
            /** Format: date */
            periodEnd: string;
            allocatedCents: number;
            spentCents: number;
            /** Format: date-time */
            updatedAt: string;
        };
        ReadCursor: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            conversationId: string;
            /** Format: uuid */
            userId: string;
            sequence: number;
            /** Format: date-time */
            readAt: string;
        };
        Notification: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "incident_reported" | "incident_escalated" | "incident_acknowledged" | "incident_deadline" | "shift_assigned" | "shift_moved" | "shift_cancelled" | "shift_unassigned" | "shift_times_corrected" | "change_request_approved" | "change_request_declined" | "change_requested" | "feedback_received" | "feedback_answered" | "document_published" | "roster_changed";
            /** Format: uuid */
            recordId: string | null;
            /** Format: uuid */
            clientId: string | null;
            /** Format: date-time */
            eventAt: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            readAt: string | null;
        };
        ClientLink: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string;
            permissions: ("view_visits" | "request_changes" | "send_messages" | "view_documents" | "view_funding" | "edit_contacts")[];
            /** Format: date */
            endDate: string | null;
        };
        ChangedRecords: {
            organisations?: components["schemas"]["Organisation"][];
            people?: components["schemas"]["Person"][];
            clients?: components["schemas"]["Client"][];
            emergencyContacts?: components["schemas"]["EmergencyContact"][];
            shifts?: components["schemas"]["Shift"][];
            taskOutcomes?: components["schemas"]["TaskOutcome"][];
            shiftConfirmations?: components["schemas"]["ShiftConfirmation"][];
            timeCorrectionRequests?: components["schemas"]["TimeCorrectionRequest"][];
            shiftCorrections?: components["schemas"]["ShiftCorrection"][];
            shiftReviews?: components["schemas"]["ShiftReview"][];
            notes?: components["schemas"]["Note"][];
            incidentHandovers?: components["schemas"]["IncidentHandover"][];
            incidentReceipts?: components["schemas"]["IncidentReceipt"][];
            formTemplates?: components["schemas"]["FormTemplate"][];
            formTemplateVersions?: components["schemas"]["FormTemplateVersion"][];
            formResponses?: components["schemas"]["FormResponse"][];
            formAddenda?: components["schemas"]["FormAddendum"][];
            mediaItems?: components["schemas"]["MediaItem"][];
            documents?: components["schemas"]["Document"][];
            documentReads?: components["schemas"]["DocumentRead"][];
            fundingCategories?: components["schemas"]["FundingCategory"][];
            conversations?: components["schemas"]["Conversation"][];
            messages?: components["schemas"]["Message"][];
            readCursors?: components["schemas"]["ReadCursor"][];
            notifications?: components["schemas"]["Notification"][];
            changeRequests?: components["schemas"]["ChangeRequest"][];
            clientLinks?: components["schemas"]["ClientLink"][];
            clientProfiles?: components["schemas"]["ClientProfile"][];
            visits?: components["schemas"]["Visit"][];
            profiles?: components["schemas"]["Profile"][];
        };
        PullResponse: {
            cursor: string;
            /** @description `changed` replaces the whole cache. */
            reset: boolean;
            /** Format: date-time */
            serverTime: string;
            changed: components["schemas"]["ChangedRecords"];
            removed: {
                [key: string]: string[];
            };
        };
        UncheckedPushItem: {
            id: string;
            /** @description A key of `PushPayloads`. */
            entity?: unknown;
            /** @description `create` or `update`. */
            op?: unknown;
            /** @description The record's UUID, made on the phone. */
            recordId?: unknown;
            /** @description See `PushPayloads`. */
            payload?: unknown;
        };
        PushRequest: {
            /**
             * Format: date-time
             * @description The phone's own clock, without its offset.
             */
            deviceSentAt: string;
            items: components["schemas"]["UncheckedPushItem"][];
        };
        PushResult: {
            id: string;
            /** @enum {string} */
            status: "ok" | "conflict" | "rejected";
            code?: string;
            message?: string;
            /** @enum {string} */
            shiftStatus?: "scheduled" | "in_progress" | "completed" | "missed" | "cancelled";
        };
        PushResponse: {
            results: components["schemas"]["PushResult"][];
        };
        TeamRecord: {
            externalId: string;
            name: string;
        };
        TeamBatch: {
            /**
             * @description Report the changes without making them.
             * @default false
             */
            dryRun?: boolean;
            /**
             * @description Replace contact edits and approved change requests.
             * @default false
             */
            overwriteAppEdits?: boolean;
            records: components["schemas"]["TeamRecord"][];
        };
        ChangeCounts: {
            created: number;
            updated: number;
            unchanged: number;
            /** @description Shifts that a replace range cancelled. */
            cancelled: number;
        };
        RecordChange: {
            index: number;
            externalId: string | null;
            /** @enum {string} */
            action: "created" | "updated" | "unchanged" | "cancelled";
            values: {
                [key: string]: unknown;
            };
            previousValues: {
                [key: string]: unknown;
            };
        };
        RecordDifference: {
            index: number;
            externalId: string | null;
            /** Format: uuid */
            recordId: string;
            field: string;
            sentValue: unknown;
            storedValue: unknown;
            /** @enum {string} */
            reason: "clock_evidence" | "approved_change_request" | "contact_edit" | "deletion_request";
            /** @description Whether the sent value was stored. */
            applied: boolean;
        };
        BatchResult: {
            dryRun: boolean;
            counts: components["schemas"]["ChangeCounts"];
            changes: components["schemas"]["RecordChange"][];
            differences: components["schemas"]["RecordDifference"][];
        };
        UserRecord: {
            externalId: string;
            username: string;
            displayName: string;
            /** @enum {string} */
            role: "worker" | "coordinator" | "client" | "nominee";
            /** @enum {string} */
            status?: "active" | "disabled";
            email?: string | null;
            phone?: string | null;
            teamExternalIds?: string[];
        };
        UserBatch: {
            /**
             * @description Report the changes without making them.
             * @default false
             */
            dryRun?: boolean;
            /**
             * @description Replace contact edits and approved change requests.
             * @default false
             */
            overwriteAppEdits?: boolean;
            records: components["schemas"]["UserRecord"][];
        };
        ClientRecord: {
            externalId: string;
            siteLat?: number | null;
            siteLng?: number | null;
            fullName: string;
            preferredName?: string | null;
            /** Format: date */
            dob: string;
            address: string;
            ndisNumber?: string | null;
            phone?: string | null;
            email?: string | null;
            teamExternalId?: string;
            alerts?: string[];
            keyNeeds?: string[];
            goals?: string[];
            entryInstructions?: string | null;
            carePlanSummary?: string | null;
        };
        ClientBatch: {
            /**
             * @description Report the changes without making them.
             * @default false
             */
            dryRun?: boolean;
            /**
             * @description Replace contact edits and approved change requests.
             * @default false
             */
            overwriteAppEdits?: boolean;
            records: components["schemas"]["ClientRecord"][];
        };
        EmergencyContactRecord: {
            externalId: string;
            clientExternalId: string;
            name: string;
            relationship: string;
            phone: string;
            priority?: number;
            /** @default false */
            removed?: boolean;
        };
        EmergencyContactBatch: {
            /**
             * @description Report the changes without making them.
             * @default false
             */
            dryRun?: boolean;
            /**
             * @description Replace contact edits and approved change requests.
             * @default false
             */
            overwriteAppEdits?: boolean;
            records: components["schemas"]["EmergencyContactRecord"][];
        };
        ClientLinkRecord: {
            externalId: string;
            userExternalId: string;
            clientExternalId: string;
            permissions?: ("view_visits" | "request_changes" | "send_messages" | "view_documents" | "view_funding" | "edit_contacts")[];
            /** Format: date */
            endDate?: string | null;
        };
        ClientLinkBatch: {
            /**
             * @description Report the changes without making them.
             * @default false
             */
            dryRun?: boolean;
            /**
             * @description Replace contact edits and approved change requests.
             * @default false
             */
            overwriteAppEdits?: boolean;
            records: components["schemas"]["ClientLinkRecord"][];
        };
        ShiftRecord: {
            externalId: string;
            siteLat?: number | null;
            siteLng?: number | null;
            clientExternalId: string;
            workerExternalId?: string | null;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            /**
             * @default scheduled
             * @enum {string}
             */
            status?: "scheduled" | "cancelled";
            tasks?: string[];
            supportItem?: string | null;
            formTemplateExternalIds?: string[];
            address?: string | null;
        };
        ShiftBatch: {
            /**
             * @description Report the changes without making them.
             * @default false
             */
            dryRun?: boolean;
            /**
             * @description Replace contact edits and approved change requests.
             * @default false
             */
            overwriteAppEdits?: boolean;
            records: components["schemas"]["ShiftRecord"][];
        };
        FormTemplateRecord: {
            name: string;
            /** @enum {string} */
            kind: "checklist" | "assessment" | "workflow";
            schema: components["schemas"]["FormDefinition"];
            externalId: string;
            /** @default false */
            isArchived?: boolean;
        };
        FormTemplateBatch: {
            /**
             * @description Report the changes without making them.
             * @default false
             */
            dryRun?: boolean;
            /**
             * @description Replace contact edits and approved change requests.
             * @default false
             */
            overwriteAppEdits?: boolean;
            records: components["schemas"]["FormTemplateRecord"][];
        };
        FundingCategoryRecord: {
            externalId: string;
            clientExternalId: string;
            name: string;
            /** Format: date */
            periodStart: string;
            /** Format: date */
            periodEnd: string;
            allocatedCents: number;
            spentCents: number;
        };
        FundingCategoryBatch: {
            /**
             * @description Report the changes without making them.
             * @default false
             */
            dryRun?: boolean;
            /**
             * @description Replace contact edits and approved change requests.
             * @default false
             */
            overwriteAppEdits?: boolean;
            records: components["schemas"]["FundingCategoryRecord"][];
        };
        DocumentUpload: {
            externalId: string;
            clientExternalId: string;
            /** @enum {string} */
            kind: "care_plan" | "service_agreement" | "statement" | "other";
            title: string;
            /** @default null */
            summary?: string | null;
            /**
             * Format: binary
             * @description A PDF of at most 25 MB.
             */
            file: string;
        };
        ProviderDocument: {
            /** Format: uuid */
            id: string;
            externalId: string;
            /** @enum {string} */
            kind: "care_plan" | "service_agreement" | "statement" | "other";
            title: string;
            sizeBytes: number;
            /** Format: date-time */
            publishedAt: string;
            /** Format: date-time */
            withdrawnAt: string | null;
        };
        DocumentReference: {
            externalId: string;
        };
        ImportUpload: {
            /**
             * @description Report the changes without making them.
             * @default false
             */
            dryRun?: boolean;
            /**
             * @description Replace contact edits and approved change requests.
             * @default false
             */
            overwriteAppEdits?: boolean;
            /**
             * Format: date
             * @description Cancel unstarted shifts from this date that the file lacks.
             */
            replaceFrom?: string;
            /**
             * Format: date
             * @description The last date of the replace range.
             */
            replaceTo?: string;
            /**
             * @description Of a CSV file; utf-8 by default.
             * @enum {string}
             */
            encoding?: "utf-8" | "utf-16" | "windows-1252" | "macintosh";
            /** @description The name of a workbook's sheet. */
            sheet?: string;
            /**
             * Format: binary
             * @description CSV or XLSX, at most 20 MB.
             */
            file: string;
        };
        ImportProgress: {
            /** @enum {string} */
            stage: "reading" | "writing";
            completedRowCount: number;
            totalRowCount: number;
        };
        RowChange: {
            externalId: string | null;
            /** @enum {string} */
            action: "created" | "updated" | "unchanged" | "cancelled";
            values: {
                [key: string]: unknown;
            };
            previousValues: {
                [key: string]: unknown;
            };
            row: number | null;
        };
        RowDifference: {
            externalId: string | null;
            /** Format: uuid */
            recordId: string;
            field: string;
            sentValue: unknown;
            storedValue: unknown;
            /** @enum {string} */
            reason: "clock_evidence" | "approved_change_request" | "contact_edit" | "deletion_request";
            /** @description Whether the sent value was stored. */
            applied: boolean;
            row: number | null;
        };
        RowError: {
            row: number | null;
            column: string | null;
            value: string | null;
            message: string;
        };
        ImportJob: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "teams" | "users" | "clients" | "emergency-contacts" | "client-links" | "shifts" | "funding";
            /** @enum {string} */
            status: "pending" | "succeeded" | "failed";
            dryRun: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            finishedAt: string | null;
            progress: components["schemas"]["ImportProgress"] | null;
            counts: components["schemas"]["ChangeCounts"];
            changes: components["schemas"]["RowChange"][];
            differences: components["schemas"]["RowDifference"][];
            createdTeams: string[];
            ignoredColumns: string[];
            errors: components["schemas"]["RowError"][];
            errorCount: number;
        };
        FeedItem: {
            /** @enum {string} */
            type: "shift" | "clock_event" | "task_outcome" | "shift_confirmation" | "time_correction_request" | "shift_correction" | "shift_review" | "note" | "note_retraction" | "incident_review" | "incident_classification" | "incident_deadline" | "form_response" | "form_addendum" | "media_item" | "change_request" | "feedback" | "client" | "emergency_contact" | "user";
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            changedAt: string;
            /** @description See `ProviderRecords`. Null once deleted. */
            record: {
                [key: string]: unknown;
            } | null;
        };
        FeedPage: {
            items: components["schemas"]["FeedItem"][];
            /** @description The provider's own id for each id that the records refer to. */
            externalIds: {
                [key: string]: string;
            };
            nextCursor: string;
            hasMore: boolean;
        };
        ProviderMediaUrl: {
            url: string;
        };
        ClockEventPayload: {
            /** Format: uuid */
            shiftId: string;
            /** @enum {string} */
            kind: "clock_in" | "clock_out";
            /** Format: date-time */
            occurredAt: string;
            /** Format: date-time */
            deviceTime: string;
            /**
             * @description The phone saw its clock set backwards since the last sync.
             * @default false
             */
            clockChanged?: boolean;
            /** @default null */
            lat?: number | null;
            /** @default null */
            lng?: number | null;
            /** @default null */
            accuracyM?: number | null;
            /** @default null */
            reason?: string | null;
        };
        TaskOutcomePayload: {
            /** Format: uuid */
            shiftId: string;
            /** Format: date-time */
            recordedAt: string;
            task: string;
            /**
             * @description The count of earlier tasks in the shift with the same text.
             * @default 0
             */
            occurrence?: number;
            isDone: boolean;
            /** @default null */
            reason?: string | null;
        };
        ShiftConfirmationPayload: {
            /** Format: uuid */
            shiftId: string;
            /** Format: date-time */
            recordedAt: string;
            /** @enum {string} */
            outcome: "delivered" | "client_absent";
            /** @default 0 */
            travelToClientKm?: number;
            /** @default 0 */
            travelWithClientKm?: number;
            /** @enum {string} */
            method: "signature" | "typed_name" | "not_confirmed";
            /**
             * @default null
             * @enum {string|null}
             */
            confirmerRole?: "client" | "representative" | null;
            /** @default null */
            confirmerName?: string | null;
            /** @default null */
            signature?: string | null;
            /** @default null */
            reason?: string | null;
        };
        TimeCorrectionRequestPayload: {
            /** Format: date-time */
            clockInAt: string;
            /**
             * Format: date-time
             * @default null
             */
            clockOutAt?: string | null;
            reason: string;
            /** Format: uuid */
            shiftId: string;
            /** Format: date-time */
            recordedAt: string;
        };
        IncidentPayload: {
            category: string;
            /** @enum {string} */
            severity: "low" | "medium" | "high" | "critical";
            /** Format: date-time */
            occurredAt: string;
            /** @default  */
            peopleInvolved?: string;
            /** @default  */
            immediateAction?: string;
            reportable: boolean;
            /** @default null */
            location?: string | null;
            /** @default null */
            witnesses?: string | null;
            /** @default null */
            harm?: string | null;
            /** @default null */
            handoverSummary?: string | null;
        };
        NotePayload: {
            /** Format: uuid */
            clientId: string;
            /**
             * Format: uuid
             * @default null
             */
            shiftId?: string | null;
            /** @enum {string} */
            type: "progress" | "case" | "incident";
            body: string;
            goals?: string[];
            /**
             * Format: uuid
             * @default null
             */
            parentNoteId?: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            submittedAt: string;
            /** @default null */
            incident?: components["schemas"]["IncidentPayload"] | null;
        };
        FormResponsePayload: {
            /** Format: uuid */
            templateId: string;
            templateVersion: number;
            /** Format: uuid */
            clientId: string;
            /**
             * Format: uuid
             * @default null
             */
            shiftId?: string | null;
            answers: {
                [key: string]: unknown;
            };
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            submittedAt: string;
        };
        FormAddendumPayload: {
            /** Format: uuid */
            responseId: string;
            /** Format: uuid */
            clientId: string;
            body: string;
            /** Format: date-time */
            submittedAt: string;
        };
        MessagePayload: {
            /** Format: uuid */
            conversationId: string;
            /** @default  */
            body?: string;
            /**
             * Format: uuid
             * @default null
             */
            mediaId?: string | null;
            /** Format: date-time */
            sentAt: string;
        };
        ReadCursorPayload: {
            /** Format: uuid */
            conversationId: string;
            sequence: number;
        };
        NotificationReadPayload: {
            notificationIds: string[];
        };
        DocumentReadPayload: {
            /** Format: uuid */
            documentId: string;
            /** Format: date-time */
            readAt: string;
        };
        PushPayloads: {
            clock_event: components["schemas"]["ClockEventPayload"];
            task_outcome: components["schemas"]["TaskOutcomePayload"];
            shift_confirmation: components["schemas"]["ShiftConfirmationPayload"];
            time_correction_request: components["schemas"]["TimeCorrectionRequestPayload"];
            note: components["schemas"]["NotePayload"];
            form_response: components["schemas"]["FormResponsePayload"];
            form_addendum: components["schemas"]["FormAddendumPayload"];
            message: components["schemas"]["MessagePayload"];
            read_cursor: components["schemas"]["ReadCursorPayload"];
            notification_read: components["schemas"]["NotificationReadPayload"];
            document_read: components["schemas"]["DocumentReadPayload"];
        };
        ProviderShiftRecord: {
            /** Format: uuid */
            id: string;
            externalId: string | null;
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            workerId: string | null;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            /** @enum {string} */
            status: "scheduled" | "in_progress" | "completed" | "missed" | "cancelled";
            /** Format: date-time */
            cancelledAt: string | null;
            /** Format: date-time */
            clockInAt: string | null;
            /** Format: date-time */
            clockOutAt: string | null;
            clockInDistanceM: number | null;
            clockOutDistanceM: number | null;
            /** @enum {string|null} */
            locationFlag: "ok" | "outside" | "unavailable" | null;
        };
        ProviderClockEventRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            shiftId: string;
            /** Format: uuid */
            authorId: string;
            /** @enum {string} */
            kind: "clock_in" | "clock_out";
            /** Format: date-time */
            occurredAt: string;
            /** Format: date-time */
            deviceTime: string;
            /** Format: date-time */
            receivedAt: string;
            lat: number | null;
            lng: number | null;
            accuracyM: number | null;
            distanceM: number | null;
            /** @enum {string} */
            locationFlag: "ok" | "outside" | "unavailable";
            reason: string | null;
            isCounted: boolean;
        };
        ProviderTaskOutcomeRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            shiftId: string;
            /** Format: uuid */
            authorId: string;
            /** Format: date-time */
            recordedAt: string;
            /** Format: date-time */
            receivedAt: string;
            task: string;
            occurrence: number;
            isDone: boolean;
            reason: string | null;
        };
        ProviderShiftConfirmationRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            shiftId: string;
            /** Format: uuid */
            authorId: string;
            /** Format: date-time */
            recordedAt: string;
            /** Format: date-time */
            receivedAt: string;
            /** @enum {string} */
            outcome: "delivered" | "client_absent";
            travelToClientKm: number;
            travelWithClientKm: number;
            /** @enum {string} */
            method: "signature" | "typed_name" | "not_confirmed";
            /** @enum {string|null} */
            confirmerRole: "client" | "representative" | null;
            confirmerName: string | null;
            signature: string | null;
            reason: string | null;
        };
        ProviderTimeCorrectionRequestRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            shiftId: string;
            /** Format: uuid */
            authorId: string;
            /** Format: date-time */
            recordedAt: string;
            /** Format: date-time */
            receivedAt: string;
            /** Format: date-time */
            clockInAt: string;
            /** Format: date-time */
            clockOutAt: string | null;
            reason: string;
        };
        ProviderShiftCorrectionRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            shiftId: string;
            /** Format: uuid */
            workerId: string;
            /** Format: uuid */
            coordinatorId: string;
            /** Format: date-time */
            clockInAt: string;
            /** Format: date-time */
            clockOutAt: string | null;
            reason: string;
            /** Format: date-time */
            createdAt: string;
        };
        ProviderShiftReviewRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            shiftId: string;
            reasons: string[];
            /** @enum {string} */
            status: "open" | "accepted" | "corrected" | "cleared";
            /** Format: date-time */
            openedAt: string;
            /** Format: date-time */
            resolvedAt: string | null;
            /** Format: uuid */
            resolvedById: string | null;
        };
        ProviderNoteRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            shiftId: string | null;
            /** Format: uuid */
            authorId: string;
            /** @enum {string} */
            type: "progress" | "case" | "incident";
            body: string;
            goals: string[];
            /** Format: uuid */
            parentNoteId: string | null;
            /** Format: date-time */
            submittedAt: string;
            /** Format: date-time */
            receivedAt: string;
            incident: components["schemas"]["IncidentDetail"] | null;
        };
        ProviderNoteRetractionRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            noteId: string;
            /** Format: uuid */
            coordinatorId: string;
            reason: string;
            /** Format: date-time */
            createdAt: string;
        };
        ProviderIncidentReviewRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            authorId: string;
            category: string;
            /** @enum {string} */
            severity: "low" | "medium" | "high" | "critical";
            reportable: boolean;
            /** Format: date-time */
            acknowledgedAt: string | null;
            /** Format: uuid */
            acknowledgedById: string | null;
            /** Format: date-time */
            awareAt: string | null;
            outcome: string | null;
            /** Format: date-time */
            closedAt: string | null;
            /** Format: uuid */
            closedById: string | null;
        };
        ProviderIncidentClassificationRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            reviewId: string;
            /** Format: uuid */
            coordinatorId: string;
            /** Format: date-time */
            createdAt: string;
            /** @enum {string} */
            scheme: "ndis" | "sirs" | "cims" | "other";
            /** @enum {string|null} */
            reportableType: "death" | "serious_injury" | "abuse_or_neglect" | "unlawful_contact" | "sexual_misconduct" | "unauthorised_restrictive_practice" | "unreasonable_force" | "unlawful_sexual_contact" | "psychological_abuse" | "unexpected_death" | "stealing_or_coercion" | "neglect" | "inappropriate_restrictive_practice" | "unexplained_absence" | null;
            causedHarm: boolean | null;
            priority: number | null;
            schemeName: string | null;
            /** Format: date */
            dueDate: string | null;
        };
        ProviderIncidentDeadlineRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            reviewId: string;
            /** Format: uuid */
            classificationId: string;
            /** @enum {string} */
            kind: "first_notice" | "full_report";
            /** Format: date-time */
            dueAt: string;
            /** Format: date-time */
            notifiedAt: string | null;
            reference: string | null;
        };
        ProviderFormResponseRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            shiftId: string | null;
            /** Format: uuid */
            authorId: string;
            /** Format: uuid */
            templateId: string;
            templateVersion: number;
            answers: {
                [key: string]: unknown;
            };
            /** Format: date-time */
            submittedAt: string;
        };
        ProviderFormAddendumRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            responseId: string;
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            authorId: string;
            body: string;
            /** Format: date-time */
            submittedAt: string;
        };
        ProviderMediaItemRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string | null;
            /** Format: uuid */
            noteId: string | null;
            /** Format: uuid */
            formResponseId: string | null;
            /** Format: uuid */
            uploaderId: string;
            /** @enum {string} */
            kind: "photo" | "document";
            fileName: string;
            mime: string;
            sizeBytes: number;
            caption: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        ProviderChangeRequestRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            shiftId: string;
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            requesterId: string;
            /** @enum {string} */
            kind: "reschedule" | "cancel" | "other";
            /** Format: date-time */
            originalStart: string;
            /** Format: date-time */
            originalEnd: string;
            /** Format: date-time */
            proposedStart: string | null;
            /** Format: date-time */
            proposedEnd: string | null;
            reason: string;
            /** @enum {string} */
            status: "pending" | "approved" | "declined" | "withdrawn";
            responseNote: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            closedAt: string | null;
            /** Format: uuid */
            decidedById: string | null;
        };
        ProviderFeedbackRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            authorId: string;
            /** @enum {string} */
            kind: "compliment" | "suggestion" | "complaint";
            body: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            acknowledgedAt: string | null;
            /** Format: uuid */
            acknowledgedById: string | null;
            reply: string | null;
        };
        ProviderClientRecord: {
            /** Format: uuid */
            id: string;
            externalId: string | null;
            phone: string | null;
            email: string | null;
            siteLat: number | null;
            siteLng: number | null;
            /** Format: date-time */
            contactEditedAt: string | null;
        };
        ProviderEmergencyContactRecord: {
            /** Format: uuid */
            id: string;
            externalId: string | null;
            /** Format: uuid */
            clientId: string;
            name: string;
            relationship: string;
            phone: string;
            priority: number;
            /** Format: date-time */
            contactEditedAt: string | null;
            /** Format: date-time */
            deletedAt: string | null;
        };
        ProviderUserRecord: {
            /** Format: uuid */
            id: string;
            externalId: string | null;
            phone: string | null;
            email: string | null;
            /** Format: date-time */
            contactEditedAt: string | null;
            /** Format: date-time */
            deletionRequestedAt: string | null;
            /** Format: date-time */
            deletionFulfilledAt: string | null;
        };
        ProviderRecords: {
            shift?: components["schemas"]["ProviderShiftRecord"];
            clock_event?: components["schemas"]["ProviderClockEventRecord"];
            task_outcome?: components["schemas"]["ProviderTaskOutcomeRecord"];
            shift_confirmation?: components["schemas"]["ProviderShiftConfirmationRecord"];
            time_correction_request?: components["schemas"]["ProviderTimeCorrectionRequestRecord"];
            shift_correction?: components["schemas"]["ProviderShiftCorrectionRecord"];
            shift_review?: components["schemas"]["ProviderShiftReviewRecord"];
            note?: components["schemas"]["ProviderNoteRecord"];
            note_retraction?: components["schemas"]["ProviderNoteRetractionRecord"];
            incident_review?: components["schemas"]["ProviderIncidentReviewRecord"];
            incident_classification?: components["schemas"]["ProviderIncidentClassificationRecord"];
            incident_deadline?: components["schemas"]["ProviderIncidentDeadlineRecord"];
            form_response?: components["schemas"]["ProviderFormResponseRecord"];
            form_addendum?: components["schemas"]["ProviderFormAddendumRecord"];
            media_item?: components["schemas"]["ProviderMediaItemRecord"];
            change_request?: components["schemas"]["ProviderChangeRequestRecord"];
            feedback?: components["schemas"]["ProviderFeedbackRecord"];
            client?: components["schemas"]["ProviderClientRecord"];
            emergency_contact?: components["schemas"]["ProviderEmergencyContactRecord"];
            user?: components["schemas"]["ProviderUserRecord"];
        };
    };
    responses: {
        /** @description Default error response */
        DEFAULT_ERROR: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
            };
        };
        /** @description Unprocessable Entity */
        UNPROCESSABLE_ENTITY: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    checkLiveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    checkReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Readiness"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    logIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LoginResponse"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    requestPasswordCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordCodeRequest"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    resetPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordReset"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LoginResponse"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    refreshTokens: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    logOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    getClient: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Client"] | components["schemas"]["ClientProfile"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listEmergencyContacts: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EmergencyContact"][];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    getTeamDay: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                /** @description In the organisation's time zone. */
                day: string;
                progress?: "not_started" | "late" | "in_progress" | "done" | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TeamDay"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    getTeamShift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TeamShiftDetail"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    correctShiftTimes: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CorrectTimes"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    setClientSite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SetSite"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listShiftReviews: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftReviewPage"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    acceptShiftReviews: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AcceptReviews"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listNoteThreads: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                clientId?: string | null;
                shiftId?: string | null;
                authorId?: string | null;
                type?: "progress" | "case" | "incident" | null;
                /** @description The first day, in the organisation's time zone. */
                fromDate?: string | null;
                /** @description The last day. */
                toDate?: string | null;
                /** @description Words that the thread must all contain, in any case. */
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoteThreadPage"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listNoteFilterOptions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoteFilterOptions"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    getNoteThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoteThread"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    retractNote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RetractionRequest"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listOpenIncidentReviews: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OpenIncidents"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    getIncidentReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IncidentReview"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    acknowledgeIncident: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IncidentReview"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    recordIncidentAwareness: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AwarenessRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IncidentReview"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    addIncidentClassification: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClassificationRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IncidentReview"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    removeIncidentClassification: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
                classification_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IncidentReview"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    recordRegulatorNotice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
                deadline_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegulatorNoticeRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IncidentReview"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    closeIncident: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClosureRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IncidentReview"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    reopenIncident: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IncidentReview"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listClientFormResponses: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                shiftId?: string | null;
            };
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FormResponsePage"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    getFormResponse: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                response_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FormResponseDetail"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    getFormTemplateVersion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                template_id: string;
                version: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FormTemplateVersion"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    uploadMedia: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["MediaUpload"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadedMediaItem"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    getMediaUrl: {
        parameters: {
            query?: {
                variant?: "original" | "thumbnail";
            };
            header?: never;
            path: {
                media_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignedUrl"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listClientMedia: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                noteId?: string | null;
                formResponseId?: string | null;
            };
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MediaPage"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listClientDocuments: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DocumentPage"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    getDocument: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                document_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    getDocumentUrl: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                document_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignedUrl"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    openConversation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OpenConversation"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Conversation"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listMessageRecipients: {
        parameters: {
            query?: {
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Recipients"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listConversationMembers: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationMembers"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listMessages: {
        parameters: {
            query?: {
                beforeSequence?: number;
                limit?: number;
            };
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessagePage"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    createSocketToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SocketToken"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listChangeRequests: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                status?: "pending" | "approved" | "declined" | "withdrawn" | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangeRequestPage"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    createChangeRequest: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewChangeRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangeRequest"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    withdrawChangeRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                change_request_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangeRequest"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    reviewChangeRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                change_request_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangeRequestReview"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    approveChangeRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                change_request_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Approval"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangeRequest"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    declineChangeRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                change_request_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Refusal"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangeRequest"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listPastVisits: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PastVisitPage"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listPeopleWithAccess: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccessList"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    updateClientContactDetails: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClientContactDetails"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClientProfile"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    saveEmergencyContact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
                contact_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmergencyContactValues"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EmergencyContact"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    deleteEmergencyContact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
                contact_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    orderEmergencyContacts: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmergencyContactOrder"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EmergencyContactList"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listFeedback: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                isAcknowledged?: boolean | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FeedbackPage"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    createFeedback: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewFeedback"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Feedback"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    getFeedback: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                feedback_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Feedback"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    acknowledgeFeedback: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                feedback_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FeedbackAcknowledgement"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Feedback"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OwnContactDetails"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    changeOwnPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChange"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    listAuthSessions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthSessionList"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    revokeAuthSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                auth_session_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    requestDataDeletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    pullChanges: {
        parameters: {
            query?: {
                /** @description The last pull's `cursor`. */
                since?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    pushItems: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    upsertTeams: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TeamBatch"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResult"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    upsertUsers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserBatch"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResult"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    upsertClients: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClientBatch"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResult"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    upsertEmergencyContacts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmergencyContactBatch"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResult"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    upsertClientLinks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClientLinkBatch"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResult"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    upsertShifts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShiftBatch"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResult"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    upsertFormTemplates: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FormTemplateBatch"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResult"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    upsertFundingCategories: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FundingCategoryBatch"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResult"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    uploadDocument: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["DocumentUpload"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProviderDocument"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    withdrawDocument: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DocumentReference"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProviderDocument"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    startImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                kind: "teams" | "users" | "clients" | "emergency-contacts" | "client-links" | "shifts" | "funding";
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["ImportUpload"];
            };
        };
        responses: {
            /** @description Accepted */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportJob"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    getImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                import_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportJob"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    readChanges: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FeedPage"];
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    createProviderMediaUrl: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                media_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProviderMediaUrl"];
                };
            };
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    downloadExport: {
        parameters: {
            query: {
                from: string;
                to: string;
                format?: "csv" | "xlsx";
                /** @description The external id, or a full name that only one client has. */
                clientExternalId?: string | null;
            };
            header?: never;
            path: {
                kind: "timesheets" | "service-logs" | "notes" | "incidents" | "form-responses" | "audit-events";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
    downloadClientArchive: {
        parameters: {
            query: {
                /** @description The external id, or a full name that only one client has. */
                clientExternalId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/zip": string;
                };
            };
            422: components["responses"]["UNPROCESSABLE_ENTITY"];
            default: components["responses"]["DEFAULT_ERROR"];
        };
    };
}
