use std::time::Duration;

use anyhow::{Context, ensure};
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::time::timeout;
use url::Url;

use crate::env_vars::EnvVars;

const SEND_TIMEOUT: Duration = Duration::from_secs(60);

/// Sends plain-text mail to the curator.
#[derive(Clone)]
pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    recipient: Mailbox,
}

impl Mailer {
    /// Returns `None` when no `SMTP_` variable is set. Makes no connection.
    pub fn from_env_vars(vars: &EnvVars) -> anyhow::Result<Option<Self>> {
        if !vars.contains_prefix("SMTP_") {
            return Ok(None);
        }
        let url: Url = vars.require("SMTP_URL")?;
        let requires_tls = url.scheme() == "smtps" || url.query() == Some("tls=required");
        ensure!(
            requires_tls || url.password().is_none(),
            "SMTP_URL has a password, so it must start with smtps:// or end with ?tls=required"
        );
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str())
            .context("SMTP_URL is invalid")?;
        Ok(Some(Self {
            transport: transport.build(),
            sender: vars.require("SMTP_FROM")?,
            recipient: vars.require("SMTP_TO")?,
        }))
    }

    pub(super) async fn send_message(&self, subject: String, body: String) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(self.recipient.clone())
            .message_id(None)
            .subject(subject)
            .header(ContentType::TEXT_PLAIN)
            .body(body)?;
        timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .with_context(|| format!("the mail server did not answer within {SEND_TIMEOUT:?}"))?
            .context("the mail server did not accept the message")?;
        Ok(())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_mailer(url: &str, recipient: &str) -> anyhow::Result<Option<Mailer>> {
        let vars = [
            ("SMTP_URL", url),
            ("SMTP_FROM", "server@example.com"),
            ("SMTP_TO", recipient),
        ];
        Mailer::from_env_vars(&vars.into_iter().collect())
    }

    #[test]
    fn is_absent_without_smtp_variables() {
        let vars = [("BIND_ADDRESS", "127.0.0.1:0")].into_iter().collect();

        assert!(Mailer::from_env_vars(&vars).unwrap().is_none());
    }

    #[test]
    fn requires_recipient() {
        let error = create_mailer("smtp://localhost", "").err().unwrap();

        assert_eq!(error.to_string(), "SMTP_TO is not set");
    }

    #[test]
    fn accepts_password_with_tls() {
        for url in [
            "smtps://user:password@localhost",
            "smtp://user:password@localhost:587?tls=required",
        ] {
            assert!(create_mailer(url, "curator@example.com").is_ok(), "{url}");
        }
    }

    #[test]
    fn rejects_password_without_tls() {
        let error = create_mailer("smtp://user:password@localhost", "curator@example.com")
            .err()
            .unwrap();

        assert!(error.to_string().contains("tls=required"), "{error}");
    }
}
