use actix_web::App;
use utoipa::openapi::path::Operation;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityRequirement, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa::{OpenApi, ToSchema};
use utoipa_actix_web::AppExt;

use super::ErrorResponse;
use crate::routes::register_routes;

const INSTALL_SCHEME: &str = "install_token";
const CURATOR_SCHEME: &str = "curator_token";

#[derive(OpenApi)]
#[openapi(info(title = "Irongall API"), components(schemas(ErrorResponse)))]
struct BaseDocument;

/// Renders the contents of `openapi.json` from the handlers' annotations.
pub fn render_openapi() -> serde_json::Result<String> {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(register_routes)
        .split_for_parts();

    let components = document.components.get_or_insert_default();
    for name in [INSTALL_SCHEME, CURATOR_SCHEME] {
        components.add_security_scheme(
            name,
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    }
    document
        .paths
        .paths
        .values_mut()
        .flat_map(|path| {
            [
                &mut path.get,
                &mut path.post,
                &mut path.put,
                &mut path.patch,
                &mut path.delete,
            ]
        })
        .flatten()
        .for_each(add_shared_errors);
    document.to_pretty_json()
}

/// Documents the errors that come from middleware and extractors, unless the handler already does.
fn add_shared_errors(operation: &mut Operation) {
    let has_body = operation.request_body.is_some();
    let has_input = has_body || operation.parameters.is_some();
    let security = operation.security.as_deref().unwrap_or_default();
    let is_rate_limited = security.contains(&SecurityRequirement::new(INSTALL_SCHEME, [""; 0]));

    let errors = [
        ("400", has_input, "The request is malformed."),
        (
            "401",
            !security.is_empty(),
            "The bearer token is missing or invalid.",
        ),
        ("408", true, "The request did not complete in time."),
        ("413", has_body, "The body is too large."),
        (
            "429",
            is_rate_limited,
            "The install sent too many requests.",
        ),
        ("503", true, "The database is unavailable."),
    ];
    for (status, applies, description) in errors {
        if applies {
            let content = Content::new(Some(Ref::from_schema_name(ErrorResponse::name())));
            let response = ResponseBuilder::new()
                .description(description)
                .content("application/json", content);
            let responses = &mut operation.responses.responses;
            responses
                .entry(status.to_owned())
                .or_insert(response.into());
        }
    }
}
